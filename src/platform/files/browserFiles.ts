import { type IDBPDatabase, openDB } from 'idb';

import type { FileStore } from '@/core/ports/files';
import { explainStorageError } from '@/core/storageErrors';

const STORE = 'files';

let connection: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  const disconnect = () => void (connection = undefined);
  connection ??= openDB('photos', 1, {
    upgrade: (created) => void created.createObjectStore(STORE),
    // Safari closes the connections of a page that stays in the background.
    terminated: disconnect,
  }).catch((error: unknown) => {
    disconnect();
    throw error;
  });
  return connection;
}

/** In IndexedDB, where a write is whole or absent, and on the disk once it resolves. Works in workers too. */
export const browserFiles: FileStore = {
  async write(name, bytes) {
    // Storing a view would store its whole buffer.
    const own = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    try {
      const transaction = (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });
      await Promise.all([transaction.done, transaction.store.put(own, name)]);
    } catch (error) {
      throw explainStorageError(error);
    }
  },
  async read(name) {
    const bytes: Uint8Array | undefined = await (await database()).get(STORE, name);
    if (!bytes) throw new Error('The photo file is absent.');
    return bytes;
  },
  exists: async (name) => (await (await database()).getKey(STORE, name)) !== undefined,
  remove: async (name) => (await database()).delete(STORE, name),
  list: async () => (await (await database()).getAllKeys(STORE)) as string[],
};

export async function readPhotoBlob(name: string): Promise<Blob> {
  return new Blob([(await browserFiles.read(name)) as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' });
}
