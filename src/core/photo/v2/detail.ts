import type { SavedFeatures } from './features';
import { PLACE_LENGTH } from './observe';
import { DESCRIPTOR_LENGTH, GLANCE_EDGE, MINIATURE_EDGE, PATCH_LENGTH, VECTOR_LENGTH } from './sizes';

const HEADER_LENGTH = 11;
const FRACTION = 1000;

/** A saved photo's features as bytes: a header of int16 values, then each array in turn. */
export function packDetail(features: SavedFeatures): Uint8Array {
  const { size, content, view, places } = features;
  const header = Int16Array.of(
    size.width,
    size.height,
    content.left,
    content.top,
    content.width,
    content.height,
    view.grid.width,
    view.grid.height,
    places.length / PLACE_LENGTH,
    Math.round(features.clarity * FRACTION),
    Math.round(features.colourfulness * FRACTION),
  );
  const parts = [header, places, features.descriptors, features.miniature, features.glance];
  parts.push(view.vector, view.patches, view.salience, view.colours);
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.byteLength, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), at);
    at += part.byteLength;
  }
  return bytes;
}

/** Null where the bytes are damaged. Each array gets a buffer of its own, as a tensor needs. */
export function unpackDetail(bytes: Uint8Array): SavedFeatures | null {
  let at = 0;
  const take = (length: number) => new Uint8Array(bytes.subarray(at, (at += length))).buffer;
  if (bytes.length < 2 * HEADER_LENGTH) return null;
  const header = new Int16Array(take(2 * HEADER_LENGTH));
  const [width, height, left, top, contentWidth, contentHeight, columns, rows, keypoints, clarity, colour] = header;
  const patches = columns * rows;
  const expected =
    at +
    keypoints * (2 * PLACE_LENGTH + DESCRIPTOR_LENGTH) +
    3 * MINIATURE_EDGE ** 2 +
    GLANCE_EDGE ** 2 +
    VECTOR_LENGTH +
    patches * (PATCH_LENGTH + 4);
  if (bytes.length !== expected) return null;
  return {
    size: { width, height },
    content: { left, top, width: contentWidth, height: contentHeight },
    clarity: clarity / FRACTION,
    colourfulness: colour / FRACTION,
    places: new Int16Array(take(2 * PLACE_LENGTH * keypoints)),
    descriptors: new Int8Array(take(DESCRIPTOR_LENGTH * keypoints)),
    miniature: new Uint8Array(take(3 * MINIATURE_EDGE ** 2)),
    glance: new Uint8Array(take(GLANCE_EDGE ** 2)),
    view: {
      grid: { width: columns, height: rows },
      vector: new Int8Array(take(VECTOR_LENGTH)),
      patches: new Int8Array(take(PATCH_LENGTH * patches)),
      salience: new Uint8Array(take(patches)),
      colours: new Uint8Array(take(3 * patches)),
    },
  };
}
