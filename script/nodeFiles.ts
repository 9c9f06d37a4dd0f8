import { closeSync, fstatSync, openSync, readSync, writeSync } from 'node:fs';
import { basename } from 'node:path';
import type { ByteSource, OpenSink } from '../src/core/ports/bytes';

/** Files on disk in the shapes that importers and backups take, for commands and tests. */
export function openFile(path: string): ByteSource & { close(): void } {
  const descriptor = openSync(path, 'r');
  return {
    name: basename(path),
    size: fstatSync(descriptor).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => closeSync(descriptor),
  };
}

export function createFile(path: string): OpenSink {
  const descriptor = openSync(path, 'w');
  return {
    write: async (bytes) => void writeSync(descriptor, bytes),
    close: async () => closeSync(descriptor),
  };
}
