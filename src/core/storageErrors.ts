import { UserError } from './errors';

// How SQLite, browsers, POSIX (Node, Android) and Cocoa each say it.
const FULL = /database or disk is full|QuotaExceeded|ENOSPC|EDQUOT|No space left|enough space|out of space|Code=640\b/i;
const DAMAGED = /disk image is malformed|file is not a database|malformed database schema/i;

export function databaseDamaged(cause?: unknown): UserError {
  return new UserError(
    /* i18n */ {
      id: 'database.damaged',
      message: 'The collection’s database is damaged and cannot be read. Nothing has been changed or deleted.',
    },
    { cause },
  );
}

/** Turns a full disk, a browser's quota or a damaged database into a message. Other errors come back as they are. */
export function explainStorageError(error: unknown): unknown {
  if (error instanceof UserError) return error;
  const description = String(error);
  if (DAMAGED.test(description)) return databaseDamaged(error);
  if (!FULL.test(description)) return error;
  return new UserError(
    /* i18n */ {
      id: 'storage.full',
      message: 'There is not enough storage space on this device. Free some space and try again.',
    },
    { cause: error },
  );
}
