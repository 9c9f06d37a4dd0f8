import { Directory, Paths } from 'expo-file-system';

import { explainStorageError } from '@/core/storageErrors';

/** Room for one photo. Below this, a failed write is put down to the disk. */
const LOW_SPACE = 20 * 1024 * 1024;

let folderUri: string | undefined;

/** Found anew at each start, because iOS moves the sandbox when the app is updated. */
export function photoFolderUri(): string {
  if (!folderUri) {
    const folder = new Directory(Paths.document, 'photos');
    folder.create({ idempotent: true });
    folderUri = folder.uri.replace(/\/?$/, '/');
  }
  return folderUri;
}

export function photoUri(name: string): string {
  return photoFolderUri() + encodeURIComponent(name);
}

/** iOS words its errors in the user's language, so only the free space tells that the disk is full. */
export function explainFullDisk(error: unknown): unknown {
  return explainStorageError(Paths.availableDiskSpace < LOW_SPACE ? new Error('ENOSPC', { cause: error }) : error);
}
