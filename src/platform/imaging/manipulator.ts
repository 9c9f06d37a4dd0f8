import { File } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_QUALITY } from '@/core/limits';
import type { Pixels, Region } from '@/core/ports/imaging';

import { cropOf, shrinkSteps } from './geometry';
import { decodePng } from './png';

/** Lends a rendered image to `work`. Its native memory is freed straight after, not when the garbage collector runs. */
async function lend<T>(context: ImageManipulatorContext, work: (image: ImageRef) => Promise<T>): Promise<T> {
  const image = await context.renderAsync().finally(() => context.release());
  return work(image).finally(() => image.release());
}

/** Upright, and downsampled while it is decoded, so that a large photo is never in memory whole. */
export function withImage<T>(uri: string, edge: number, work: (image: ImageRef) => Promise<T>): Promise<T> {
  return lend(ImageManipulator.manipulate(uri, { maxWidth: edge, maxHeight: edge }), work);
}

/** Android resizes in one bilinear step, which aliases when it shrinks by more than half. */
export function withShrunk<T>(
  image: ImageRef,
  { edge, region }: { edge: number; region?: Region },
  work: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(image);
  const crop = cropOf(image, region);
  if (region) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  for (const size of shrinkSteps(crop, edge)) context.resize(size);
  return lend(context, work);
}

async function encode(image: ImageRef, format: SaveFormat): Promise<Uint8Array> {
  const file = new File((await image.saveAsync({ format, compress: PHOTO_QUALITY })).uri);
  return file.bytes().finally(() => file.delete());
}

/** The manipulator writes no metadata. */
export function toJpeg(image: ImageRef): Promise<Uint8Array> {
  return encode(image, SaveFormat.JPEG);
}

/** The manipulator never hands out raw pixels. */
export async function toPixels(image: ImageRef): Promise<Pixels> {
  // Resizing makes iOS redraw the image, which would otherwise keep its palette or its colour space.
  const redrawn = ImageManipulator.manipulate(image).resize({ width: image.width, height: image.height });
  return decodePng(await lend(redrawn, (plain) => encode(plain, SaveFormat.PNG)));
}
