import { type Message, UserError } from '@/core/errors';

const MAX_PHOTO_MEGABYTES = 100;
/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_PHOTO_MEGAPIXELS = 250;

type Reason = 'notImage' | 'tooLarge';

/** The reason is the error's message, which is all of an error that leaves a worker. */
export function refusal(reason: Reason): Error {
  return new Error(reason);
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_PHOTO_MEGABYTES * 1e6) throw refusal('tooLarge');
}

function messageFor(reason: string, name: string): Message {
  if (reason === 'notImage') {
    return /* i18n */ { id: 'photo.notImage', message: '“{name}” is not an image.', values: { name } };
  }
  if (reason === 'tooLarge') {
    return /* i18n */ {
      id: 'photo.tooLarge',
      message: '“{name}” is too large. A photo can have up to {megabytes} MB and {megapixels} megapixels.',
      values: { name, megabytes: MAX_PHOTO_MEGABYTES, megapixels: MAX_PHOTO_MEGAPIXELS },
    };
  }
  return /* i18n */ {
    id: 'photo.unreadable',
    message: '“{name}” could not be read. It is damaged, or in a format that this device cannot open.',
    values: { name },
  };
}

/** Any failure to prepare a photo, as a sentence that names the file. */
export function explainRefusal(error: unknown, name: string): UserError {
  if (error instanceof UserError) return error;
  return new UserError(messageFor(error instanceof Error ? error.message : '', name), { cause: error });
}
