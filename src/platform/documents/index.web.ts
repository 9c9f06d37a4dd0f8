import { getDocumentAsync } from 'expo-document-picker';
import { createFile, fileSource, namesIn, openFile } from './browserFile';
import { isExpired, OUTGOING_FOLDER } from './outgoing';
import type { Documents } from './types';

/** A file in the origin's private file system stays on disk while it is downloaded, however large it is. */
async function outgoing(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(OUTGOING_FOLDER, { create: true });
}

export const { pickFiles, prepareFile, sweepOutgoing }: Documents = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    if (!assets?.length) return null;
    return {
      files: assets.flatMap(({ file }) => (file ? [fileSource(file)] : [])),
      release: () => assets.forEach(({ uri }) => URL.revokeObjectURL(uri)),
    };
  },

  async prepareFile(name, mimeType, write) {
    const parent = await outgoing();
    const folder = await parent.getDirectoryHandle(String(Date.now()), { create: true });
    try {
      const sink = await createFile(folder, name);
      const result = await write(sink).catch(async (error: unknown) => {
        await sink.close().catch(() => undefined);
        throw error;
      });
      await sink.close();
      const href = URL.createObjectURL(new Blob([await openFile(folder, name)], { type: mimeType }));
      const deliver = async (): Promise<'saved'> => {
        Object.assign(document.createElement('a'), { href, download: name }).click();
        return 'saved';
      };
      return { result, deliver };
    } catch (error) {
      await parent.removeEntry(folder.name, { recursive: true });
      throw error;
    }
  },

  async sweepOutgoing() {
    const parent = await outgoing();
    for (const name of (await namesIn(parent)).filter(isExpired)) await parent.removeEntry(name, { recursive: true });
  },
};
