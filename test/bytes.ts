import type { BackupFolder, ByteSource } from '@/core/ports/bytes';

export function memorySource(name: string, contents: Uint8Array | string): ByteSource {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return { name, size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export function memorySink() {
  const chunks: Uint8Array[] = [];
  return {
    write: async (bytes: Uint8Array) => void chunks.push(bytes),
    bytes: () => new Uint8Array(Buffer.concat(chunks)),
  };
}

/** `beforeChange` runs ahead of every write, and can throw to stand for a kill. */
export function memoryFolder(beforeChange = () => {}) {
  const files = new Map<string, Uint8Array>();
  const folder: BackupFolder = {
    list: async () => [...files.keys()],
    open: async (name) => memorySource(name, files.get(name)!),
    async create(name) {
      beforeChange();
      files.set(name, new Uint8Array(0));
      return {
        async write(bytes) {
          for (const half of [bytes.subarray(0, bytes.length >> 1), bytes.subarray(bytes.length >> 1)]) {
            beforeChange();
            files.set(name, new Uint8Array(Buffer.concat([files.get(name)!, half])));
          }
        },
        close: async () => {},
      };
    },
    async remove(name) {
      beforeChange();
      files.delete(name);
    },
  };
  return { ...folder, files, sources: () => [...files].map(([name, bytes]) => memorySource(name, bytes)) };
}
