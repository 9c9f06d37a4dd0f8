import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileSink, fileSource } from './nativeFile';
import { isExpired, OUTGOING_FOLDER } from './outgoing';
import type { Documents } from './types';

const outgoing = (): Directory => new Directory(Paths.cache, OUTGOING_FOLDER);

let foldersMade = 0;

function newFolder(): Directory {
  const folder = new Directory(outgoing(), `${Date.now()}.${(foldersMade += 1)}`);
  folder.create({ intermediates: true });
  return folder;
}

/** Some Android providers hand over a pipe, which can be read only once and in order. Those files are copied. */
async function seekable({ uri }: DocumentPickerAsset): Promise<File> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  const canSeek = handle.offset !== null && handle.size === file.size;
  handle.close();
  if (canSeek) return file;
  const copy = new File(newFolder(), 'picked');
  await file.copy(copy);
  return copy;
}

export const { pickFiles, prepareFile, sweepOutgoing }: Documents = {
  async pickFiles({ multiple }) {
    // Any type, since providers label CSV and ZIP in many ways. No copy: Android would make it on its main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: false });
    if (!assets) return null;
    const files = await Promise.all(assets.map(seekable));
    // iOS always picks a copy. On Android the user's own file has a content:// address.
    const copies = files.filter(({ uri }) => uri.startsWith(Platform.OS === 'ios' ? 'file:' : outgoing().uri));
    return {
      files: files.map((file, at) => fileSource(file, assets[at].name)),
      release: () => copies.filter((copy) => copy.exists).forEach((copy) => copy.delete()),
    };
  },

  async prepareFile(name, mimeType, write) {
    const folder = newFolder();
    try {
      const file = new File(folder, name);
      file.create();
      const sink = fileSink(file);
      const result = await write(sink).finally(sink.close);
      return { result, deliver: () => shareAsync(file.uri, { mimeType }).then(() => 'unknown') };
    } catch (error) {
      folder.delete();
      throw error;
    }
  },

  async sweepOutgoing() {
    if (!outgoing().exists) return;
    for (const folder of outgoing().list()) if (isExpired(folder.name)) folder.delete();
  },
};
