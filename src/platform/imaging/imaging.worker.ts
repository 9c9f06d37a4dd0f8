import { expose, transfer } from 'comlink';

import { PHOTO_EDGE, PHOTO_QUALITY, THUMBNAIL_EDGE } from '@/core/limits';
import type { PreparedPhoto } from '@/core/ports/imaging';

import { drawWithin } from './canvas';
import { inspectPhoto } from './inspect';
import { checkFileSize } from './refusal';

async function decode(file: Blob, bytes: Uint8Array, type: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file);
  } catch (error) {
    if (type !== 'heic' && type !== 'heif') throw error;
    return (await import('./heic')).decodeHeic(bytes);
  }
}

/** A canvas writes no metadata. */
async function encode(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

async function prepare(uri: string): Promise<PreparedPhoto> {
  const response = await fetch(uri);
  checkFileSize(Number(response.headers.get('Content-Length')));
  const file = await response.blob();
  const bytes = new Uint8Array(await file.arrayBuffer());
  const { type, takenAt } = inspectPhoto(bytes);

  const original = await decode(file, bytes, type);
  const { canvas } = await drawWithin(original, PHOTO_EDGE).finally(() => original.close());
  const stored = await createImageBitmap(canvas);
  const small = await drawWithin(stored, THUMBNAIL_EDGE).finally(() => stored.close());
  const [photo, thumbnail] = await Promise.all([encode(canvas), encode(small.canvas)]);
  const prepared = { photo, thumbnail, width: canvas.width, height: canvas.height, takenAt };
  return transfer(prepared, [photo.buffer, thumbnail.buffer]);
}

const api = { prepare };
export type ImagingWorker = typeof api;
expose(api);
