import { existsSync, mkdirSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileStore } from '@/core/ports/files';

export function diskFiles(folder: string): FileStore {
  mkdirSync(folder, { recursive: true });
  return {
    write: (name, bytes) => writeFile(join(folder, name), bytes),
    read: async (name) => new Uint8Array(await readFile(join(folder, name))),
    exists: async (name) => existsSync(join(folder, name)),
    remove: (name) => rm(join(folder, name), { force: true }),
    list: () => readdir(folder),
  };
}
