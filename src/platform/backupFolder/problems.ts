import { UserError } from '@/core/errors';

export function folderGone(name: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.folderGone',
      message: 'The folder “{name}” is gone, or the app may no longer use it.',
      values: { name },
    },
  );
}

export function folderNeedsConsent(name: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.folderNeedsConsent',
      message: 'The browser needs your permission again to write to “{name}”.',
      values: { name },
    },
  );
}
