import { UserError } from '@/core/errors';

/** The model is absent or cannot load. Offer to retry, or basic matching. */
export class ModelUnavailable extends UserError {
  override name = 'ModelUnavailable';

  constructor(cause?: unknown) {
    super(
      /* i18n */ {
        id: 'photoSearch.modelUnavailable',
        message: 'The model that recognises photos could not be loaded.',
      },
      { cause },
    );
  }
}

export function indexingFailed(cause?: unknown): UserError {
  return new UserError(
    /* i18n */ {
      id: 'photoSearch.indexingFailed',
      message: 'A photo could not be added to the photo index. Its item can still be found by name.',
    },
    { cause },
  );
}

export function queryUnreadable(cause: unknown): UserError {
  return new UserError(
    /* i18n */ { id: 'photoSearch.queryUnreadable', message: 'The photo could not be read. Choose it again.' },
    { cause },
  );
}
