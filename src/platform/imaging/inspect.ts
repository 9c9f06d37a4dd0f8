import ExifReader from 'exifreader';
import { imageSize } from 'image-size';

import { MAX_PHOTO_MEGAPIXELS, refusal } from './refusal';

export interface PhotoHeader {
  /** As image-size names it: jpg, png, heic and so on. */
  type: string;
  takenAt: string | null;
}

function measure(bytes: Uint8Array): ReturnType<typeof imageSize> {
  try {
    return imageSize(bytes);
  } catch (error) {
    throw /^unsupported file type/i.test((error as Error).message) || bytes.length === 0 ? refusal('notImage') : error;
  }
}

/** The camera's clock, read as this device's time, so that a photo from abroad keeps the date that it was there. */
function readTakenAt(bytes: Uint8Array): string | null {
  try {
    const tags = ExifReader.load(bytes.buffer, { includeTags: { exif: ['DateTimeOriginal'] } });
    const [year, month, day, hour, minute, second] = tags.DateTimeOriginal!.description.split(/\D/).map(Number);
    // A camera whose clock was never set writes zeros.
    return year > 0 ? new Date(year, month - 1, day, hour, minute, second).toISOString() : null;
  } catch {
    // Absent or broken metadata is no reason to refuse a photo.
    return null;
  }
}

/** Reads the header only, so a file that is no image, or too large a one, is refused before anything is decoded. */
export function inspectPhoto(bytes: Uint8Array): PhotoHeader {
  const { width, height, type = '' } = measure(bytes);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw refusal('tooLarge');
  return { type, takenAt: readTakenAt(bytes) };
}
