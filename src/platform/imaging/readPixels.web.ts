import { readPhotoBlob } from '../files/browserFiles';
import { drawWithin } from './canvas';
import type { ReadPixels } from './types';

/** Call this in a worker. */
export const readPixels: ReadPixels = async (file, edge, region) => {
  const photo = await createImageBitmap(await readPhotoBlob(file));
  const context = await drawWithin(photo, edge, region).finally(() => photo.close());
  const { data, width, height } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return { data: new Uint8Array(data.buffer), width, height };
};
