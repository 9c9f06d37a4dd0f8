import { DatabaseBusy, type SqlDriver } from '@/core/ports/sql';
import { explainStorageError } from '@/core/storageErrors';

import { makeNextCurrent, openSqlite } from './expoSqlite';
import { acquireLock, onAskedToLetGo, releaseLock, takeOverLock } from './tabLock';
import type { Database } from './types';

const FILES_HELD = /Access Handle|NoModificationAllowed|InvalidState/i;
const RETRY_MS = 25;
const RETRIES = 400;

/** A page that has gone gives up its lock at once, but its worker may hold the files a moment longer. */
async function onceFilesAreFree<T>(work: () => Promise<T>): Promise<T> {
  for (let attempt = 0; attempt < RETRIES; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (!FILES_HELD.test(String(error))) throw explainStorageError(error);
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
  throw new DatabaseBusy();
}

async function openWithLock(which: 'current' | 'next'): Promise<SqlDriver> {
  await acquireLock();
  try {
    const driver = await onceFilesAreFree(() => openSqlite(which));
    return { ...driver, close: () => driver.close().finally(releaseLock) };
  } catch (error) {
    releaseLock();
    throw error;
  }
}

export const openDatabase: Database['openDatabase'] = () => openWithLock('current');

export const replaceDatabase: Database['replaceDatabase'] = async (fill) => {
  const result = await fill(await openWithLock('next'));
  await acquireLock();
  await onceFilesAreFree(makeNextCurrent).finally(releaseLock);
  return result;
};

export const takeOverDatabase: Database['takeOverDatabase'] = takeOverLock;
export const onDatabaseTakenOver: Database['onDatabaseTakenOver'] = onAskedToLetGo;
