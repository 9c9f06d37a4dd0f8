import type { PreparedPhoto } from '@/core/ports/imaging';
import type { StoredPhoto } from '@/core/records';
import { explainStorageError } from '@/core/storageErrors';
import { DAY_MS } from '@/core/tree/trashClock';

import { IN_LIST, type Statement } from '../sqlite/connection';
import type { Store } from '../store';

/*
 * Files cannot join a transaction. So a photo's id is put in `loose_photos` before its files are written, taken out by
 * the commit that gives it to an item, and put back by the commit that takes it away. Only files named there are ever
 * deleted: a new or damaged database names none, and a sweep never has to list the folder or read the collection.
 */

export type PhotoBytes = Omit<PreparedPhoto, 'takenAt'>;

/** A photo that was searched for outlasts a reload of the page, though no draft holds it. */
const GRACE_MS = DAY_MS;
const SWEPT_AT_ONCE = 100;

function fileNames(id: string): Pick<StoredPhoto, 'file' | 'thumbFile'> {
  return { file: `${id}.jpg`, thumbFile: `${id}.thumb.jpg` };
}

/** With `since` the photos get a day's grace from then. Without, the next sweep may take them. */
export function markLoose(ids: string[], since: number | null = null): Statement {
  return ['REPLACE INTO loose_photos SELECT value, ? FROM json_each(?)', [since, JSON.stringify(ids)]];
}

export function unmarkLoose(ids: string[]): Statement {
  return [`DELETE FROM loose_photos WHERE id ${IN_LIST}`, [JSON.stringify(ids)]];
}

/** Names for photos that are about to be written. This run's sweeps leave them alone. */
export async function reservePhotoIds(store: Store, count: number, since: number | null): Promise<string[]> {
  const ids = Array.from({ length: count }, () => store.newId());
  for (const id of ids) store.inUse.add(id);
  await store.sql.commit([markLoose(ids, since)]);
  return ids;
}

export async function writePhoto(store: Store, id: string, bytes: PhotoBytes): Promise<StoredPhoto> {
  const { photo, thumbnail, width, height } = bytes;
  const stored = { id, ...fileNames(id), width, height, bytes: photo.length + thumbnail.length };
  try {
    await store.files.write(stored.file, photo);
    await store.files.write(stored.thumbFile, thumbnail);
  } catch (error) {
    store.inUse.delete(id);
    throw explainStorageError(error);
  }
  return stored;
}

/** Writes a photo's files. They are swept on a later day unless an item or a draft holds the photo by then. */
export async function stagePhoto(store: Store, prepared: PhotoBytes): Promise<StoredPhoto> {
  const [id] = await reservePhotoIds(store, 1, store.now());
  return writePhoto(store, id, prepared);
}

/** Deletes the files of loose photos that no draft holds and this run does not use. */
export async function sweepFiles(store: Store): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const start: string = after;
    // As a write, so that no save can take a photo between the look and the deletion.
    after = await store.write(async (tx) => {
      const loose = await tx.sql.column<string>(
        `SELECT id FROM loose_photos WHERE id > ? AND (since IS NULL OR abs(? - since) > ${GRACE_MS})
         AND id NOT IN (SELECT photo.value ->> '$.id' FROM drafts, json_each(drafts.data, '$.photos') AS photo)
         ORDER BY id LIMIT ${SWEPT_AT_ONCE}`,
        [start, store.now()],
      );
      const unused = loose.filter((id) => !store.inUse.has(id));
      for (const id of unused) {
        for (const name of Object.values(fileNames(id))) await store.files.remove(name);
        await tx.pace();
      }
      if (unused.length > 0) tx.run(unmarkLoose(unused));
      return loose[SWEPT_AT_ONCE - 1];
    });
  }
}

/** For tidying after an action has committed: a failure must not make it look failed, and upkeep tries again. */
export async function tidy(work: Promise<void>): Promise<void> {
  await work.catch(() => undefined);
}
