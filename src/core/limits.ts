/** Text limits count what a person sees (grapheme clusters), so 80 emoji are a valid name. */
export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_TAG_LENGTH = 80;
export const MAX_TAGS = 50;
export const MAX_LINK_LENGTH = 8192;

export const MAX_IMAGES = 10;
/** A group at the top level has depth 1. */
export const MAX_DEPTH = 20;
export const TRASH_DAYS = 30;

export const PHOTO_EDGE = 2048;
export const PHOTO_QUALITY = 0.85;
export const THUMBNAIL_EDGE = 256;
