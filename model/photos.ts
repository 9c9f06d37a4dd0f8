import sharp from 'sharp';
import { PHOTO_EDGE, PHOTO_QUALITY } from '@/core/limits';
import type { Pixels } from '@/core/ports/imaging';

const within = (edge: number) => ({ width: edge, height: edge, fit: 'inside' as const, withoutEnlargement: true });

/** A picked file's pixels as the app gives them to a matcher: stored as a JPEG, read back, and shrunk to `edge`. */
export async function loadPhoto(file: string | Buffer, edge: number, turnDegrees = 0): Promise<Pixels> {
  const stored = await sharp(file, { autoOrient: true })
    .rotate(turnDegrees)
    .flatten({ background: 'white' })
    .resize(within(PHOTO_EDGE))
    .jpeg({ quality: PHOTO_QUALITY * 100 })
    .toBuffer();
  const { data, info } = await sharp(stored)
    .resize(within(edge))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
}
