import { File, Paths } from 'expo-file-system';
import type { ImageRef } from 'expo-image-manipulator';

import { PHOTO_EDGE, THUMBNAIL_EDGE } from '@/core/limits';
import type { PreparedPhoto } from '@/core/ports/imaging';
import { createSerial } from '@/core/serial';

import { explainFullDisk } from '../files/sandbox';
import { flattenToBmp, isOpaque } from './flatten';
import { inspectPhoto } from './inspect';
import { toJpeg, toPixels, withImage, withShrunk } from './manipulator';
import { checkFileSize, explainRefusal } from './refusal';
import type { Imaging } from './types';

type Encoded = Omit<PreparedPhoto, 'takenAt'>;

/** One photo at a time, for the sake of memory. */
const inTurn = createSerial();

async function encode(image: ImageRef): Promise<Encoded> {
  return {
    photo: await toJpeg(image),
    thumbnail: await withShrunk(image, { edge: THUMBNAIL_EDGE }, toJpeg),
    width: image.width,
    height: image.height,
  };
}

/** The manipulator cannot flatten, and Android's JPEG encoder turns what is transparent black. */
async function encodeOnWhite(image: ImageRef): Promise<Encoded> {
  if (isOpaque(await withShrunk(image, { edge: THUMBNAIL_EDGE }, toPixels))) return encode(image);
  const flattened = new File(Paths.cache, 'flattened.bmp');
  await flattened.write(await flattenToBmp(await toPixels(image)));
  return withImage(flattened.uri, PHOTO_EDGE, encode).finally(() => flattened.delete());
}

async function prepare(uri: string): Promise<PreparedPhoto> {
  const original = new File(uri);
  checkFileSize(original.size);
  const { type, takenAt } = inspectPhoto(await original.bytes());
  const encoded = await withImage(uri, PHOTO_EDGE, type === 'jpg' ? encode : encodeOnWhite).catch((error: unknown) => {
    throw explainFullDisk(error);
  });
  // The picker's copy of the original still says where it was taken.
  if (uri.startsWith(Paths.join(Paths.cache, 'ImagePicker'))) original.delete();
  return { ...encoded, takenAt };
}

export const { preparePhoto }: Imaging = {
  preparePhoto: ({ uri, name }) =>
    inTurn(() => prepare(uri)).catch((error: unknown) => {
      throw explainRefusal(error, name);
    }),
};
