import { join } from 'node:path';
import {
  DESCRIPTOR_LENGTH,
  GIST_LENGTH,
  RAW_DESCRIPTOR_LENGTH,
  TEXTURE_LENGTH,
  TOKEN_LENGTH,
} from '@/core/photo/v2/sizes';
import { quantize } from './quantize';

export const WHITENING_FILE = join(__dirname, 'fitted/whitening.bin');

/** Maps a row to `(row - mean) x axes`. */
export interface Projection {
  mean: Float32Array;
  axes: Float32Array;
}

/** The rows and columns of each projection, in the order of the file. */
export const SHAPES = {
  patch: [TOKEN_LENGTH, TOKEN_LENGTH],
  descriptor: [RAW_DESCRIPTOR_LENGTH, DESCRIPTOR_LENGTH],
  gist: [2 * TOKEN_LENGTH, GIST_LENGTH],
  texture: [TEXTURE_LENGTH, TEXTURE_LENGTH],
} as const;

type ProjectionName = keyof typeof SHAPES;
export type Whitening = Record<ProjectionName, Projection> & { words: Float32Array };

/** The words, then each projection's mean, column scales and int8 axes. Floats are 32-bit, little-endian. */
export function encodeWhitening(whitening: Whitening): Buffer {
  const parts = Object.entries(SHAPES).flatMap(([name, [, columns]]) => {
    const { mean, axes } = whitening[name as ProjectionName];
    const { scales, values } = quantize(axes, columns);
    return [mean, scales, values];
  });
  return Buffer.concat(
    [whitening.words, ...parts].map((part) => Buffer.from(part.buffer, part.byteOffset, part.byteLength)),
  );
}

export function decodeWhitening(file: Uint8Array): Whitening {
  let at = 0;
  const take = (bytes: number) => new Uint8Array(file.subarray(at, (at += bytes))).buffer;
  const floats = (count: number) => new Float32Array(take(4 * count));
  const words = floats(TEXTURE_LENGTH);
  const projections = Object.entries(SHAPES).map(([name, [rows, columns]]) => {
    const [mean, scales] = [floats(rows), floats(columns)];
    const axes = Float32Array.from(new Int8Array(take(rows * columns)), (value, i) => value * scales[i % columns]);
    return [name, { mean, axes }];
  });
  return { words, ...Object.fromEntries(projections) };
}
