import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/core/ports/files';
import type { PreparedPhoto } from '@/core/ports/imaging';
import type { ItemDraft } from '@/core/records';
import { openStore, type Store, type StoreOptions } from '@/data/store';

import { nodeSqlite } from './nodeSqlite';

export function memoryFiles(contents = new Map<string, Uint8Array>()): FileStore {
  return {
    write: async (name, bytes) => void contents.set(name, bytes.slice()),
    read: async (name) => contents.get(name)?.slice() ?? Promise.reject(new Error('No such file')),
    exists: async (name) => contents.has(name),
    remove: async (name) => void contents.delete(name),
    list: async () => [...contents.keys()],
  };
}

/** A store on real SQLite, in memory unless `path` is given. Close it: RxDB allows three at a time. */
export function openTestStore({ path, ...options }: Partial<StoreOptions> & { path?: string } = {}): Promise<Store> {
  return openStore({ files: memoryFiles(), newId: randomUUID, ...options, sql: options.sql ?? nodeSqlite(path) });
}

/** Bytes that only begin like a JPEG, for tests that never decode them. Each seed gives other bytes. */
export function fakePhoto(seed: number): PreparedPhoto {
  const bytes = (kind: string) => new Uint8Array([0xff, 0xd8, 0xff, ...Buffer.from(`${kind} ${seed}`)]);
  return { photo: bytes('photo'), thumbnail: bytes('thumbnail'), width: 40, height: 30, takenAt: null };
}

export function newDraft(parentId: string, name: string, rest: Partial<ItemDraft> = {}): ItemDraft {
  return { id: randomUUID(), parentId, name, description: '', link: '', tags: [], fullText: '', photos: [], ...rest };
}
