/** A photo from the camera, the library, the share sheet or the clipboard. */
export interface PickedPhoto {
  uri: string;
  /** The file's name, for messages. */
  name: string;
}

/** Upright, flattened on white, shrunk to the limits and encoded as JPEG without metadata. */
export interface PreparedPhoto {
  photo: Uint8Array;
  thumbnail: Uint8Array;
  width: number;
  height: number;
  /** When the original was shot, as an ISO string, if it says. */
  takenAt: string | null;
}

/** RGBA, row by row. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A part of a photo, in fractions of its width and height. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}
