import { type File, FileMode } from 'expo-file-system';
import type { ByteSource, OpenSink } from '@/core/ports/bytes';
import { explainFullDisk } from '../files/sandbox';

/** It holds no handle between reads: an automatic backup can have more files than iOS lets an app keep open. */
export function fileSource(file: File, name: string): ByteSource {
  return {
    name,
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** The file must exist, and be empty. */
export function fileSink(file: File): OpenSink {
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => handle.writeBytes(bytes).catch((error: unknown) => Promise.reject(explainFullDisk(error))),
    close: async () => handle.close(),
  };
}
