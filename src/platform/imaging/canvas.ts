import type { Region } from '@/core/ports/imaging';

import { cropOf, fitWithin } from './geometry';

/** The photo, or a part of it, on white and within a long edge. */
export async function drawWithin(
  photo: ImageBitmap,
  edge: number,
  region?: Region,
): Promise<OffscreenCanvasRenderingContext2D> {
  const crop = cropOf(photo, region);
  const { width, height } = fitWithin(crop, edge);
  const shrunk = await createImageBitmap(photo, crop.x, crop.y, crop.width, crop.height, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(shrunk, 0, 0);
  shrunk.close();
  return context;
}
