import type { Pixels } from '../../ports/imaging';
import type { Tensor } from '../../ports/inference';
import { integers, type Graphs } from './graphs';
import { MAX_ASPECT, WORKING_AREA } from './sizes';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

/** Red, green and blue planes, [1, 3, height, width], from 0 to 1. */
export type Picture = Tensor;

export const sizeOf = ({ dims }: Picture): Size => ({ width: dims[3], height: dims[2] });
export const whole = ({ width, height }: Size): Box => ({ left: 0, top: 0, width, height });

/** Whole sides of about the same shape and at most that area. A photo turned on its side gets the same two numbers. */
export function sizeWithArea({ width, height }: Size, area: number): Size {
  const aspect = Math.min(MAX_ASPECT, Math.max(width / height, height / width));
  const long = Math.round(Math.sqrt(area * aspect));
  const short = Math.floor(area / long);
  return width >= height ? { width: long, height: short } : { width: short, height: long };
}

/** `gain` is how much a dark photo was brightened. */
export async function toPicture(graphs: Graphs, photo: Pixels): Promise<{ picture: Picture; gain: number }> {
  const { width, height } = sizeWithArea(photo, WORKING_AREA);
  const { buffer, byteOffset, byteLength } = photo.data;
  const data = byteLength === buffer.byteLength ? photo.data : new Uint8Array(buffer, byteOffset, byteLength).slice();
  const rgba = { data, dims: [photo.height, photo.width, 4] };
  const { image, gain } = await graphs.unpack.run({ rgba, size: integers(height, width) });
  return { picture: image, gain: gain.data[0] };
}

/** A part of the picture at a new size, after 0, 1, 2 and 3 quarter turns anticlockwise. */
export async function resizeAndTurn(graphs: Graphs, image: Picture, part: Box, size: Size): Promise<Picture[]> {
  const box = integers(part.top, part.left, part.top + part.height, part.left + part.width);
  const { turn0, turn1, turn2, turn3 } = await graphs.resize.run({
    image,
    box,
    size: integers(size.height, size.width),
  });
  return [turn0, turn1, turn2, turn3];
}

export async function resize(
  graphs: Graphs,
  image: Picture,
  size: Size,
  part = whole(sizeOf(image)),
): Promise<Picture> {
  return (await resizeAndTurn(graphs, image, part, size))[0];
}

export const LUMA = [0.299, 0.587, 0.114];

export function grayOf({ data }: Picture): Float32Array {
  const gray = new Float32Array(data.length / 3);
  const [red, green, blue] = LUMA;
  for (let i = 0, n = gray.length; i < n; i++) gray[i] = red * data[i] + green * data[n + i] + blue * data[2 * n + i];
  return gray;
}

export function toBytes(values: ArrayLike<number>): Uint8Array {
  const bytes = new Uint8ClampedArray(values.length);
  for (let i = 0; i < bytes.length; i++) bytes[i] = values[i] * 255;
  return new Uint8Array(bytes.buffer);
}
