/** Photos are shrunk to this long edge before the matcher sees them. */
export const INPUT_EDGE = 640;
/** Every photo is first resized to about this many pixels. All positions are in those pixels. */
export const WORKING_AREA = 512 * 384;
/** A longer photo is squeezed to this shape. */
export const MAX_ASPECT = 4;

export const PATCH_EDGE = 14;
export const TOKEN_LENGTH = 384;
export const PATCH_LENGTH = 128;

export const KEYPOINTS = 640;
export const RAW_DESCRIPTOR_LENGTH = 128;
export const DESCRIPTOR_LENGTH = 64;

/** The short vector: what the photo shows, then which small shapes it holds. */
export const GIST_LENGTH = 384;
export const WORDS = 16;
export const WORD_LENGTH = 16;
export const TEXTURE_LENGTH = WORDS * WORD_LENGTH;
export const VECTOR_LENGTH = GIST_LENGTH + TEXTURE_LENGTH;

/** Unit vectors are stored as int8, times this. */
export const INT8_SCALE = 255;

export const MINIATURE_EDGE = 96;
export const GLANCE_EDGE = 16;
/** The miniature is compared in square blocks, each free to slide a few pixels. */
export const BLOCK_EDGE = 8;
export const BLOCKS_ACROSS = MINIATURE_EDGE / BLOCK_EDGE;
export const BLOCK_SLIDE = 3;
