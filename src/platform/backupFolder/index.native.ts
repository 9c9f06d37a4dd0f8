import { requireOptionalNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import type { FolderRun } from '@/core/backup/folder';
import { fileSink, fileSource } from '../documents/nativeFile';
import { folderGone } from './problems';
import type { BackupFolders, ChosenFolder } from './types';

const KEY = 'backupFolder';
/** The error codes that expo-file-system gives a cancelled picker, on Android and on iOS. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** modules/folder-bookmark. Android's picker grants lasting access by itself. */
const bookmarks = requireOptionalNativeModule<{
  create(uri: string): Promise<string>;
  open(bookmark: string): Promise<{ uri: string; bookmark: string }>;
}>('FolderBookmark');

interface Remembered {
  name: string;
  /** A bookmark on iOS, and a content:// address on Android. */
  place: string;
  /** Each file's address by its name. Android's addresses need not hold the name, and listing a folder there is slow. */
  files: Record<string, string>;
  lastRun: FolderRun | null;
}

const remember = (state: Remembered): Promise<void> => Storage.setItem(KEY, JSON.stringify(state));

async function reach(state: Remembered): Promise<Directory> {
  const opened = await bookmarks?.open(state.place).catch(() => Promise.reject(folderGone(state.name)));
  state.place = opened?.bookmark ?? state.place;
  const directory = new Directory(opened?.uri ?? state.place);
  // A bookmark follows its folder into the Files app's Recently Deleted.
  if (!directory.exists || directory.uri.includes('/.Trash/')) throw folderGone(state.name);
  return directory;
}

function toFolder(state: Remembered): ChosenFolder {
  let reaching: Promise<Directory> | undefined;
  const directory = (): Promise<Directory> => (reaching ??= reach(state));
  const fileNamed = async (name: string): Promise<File> =>
    bookmarks ? new File(await directory(), name) : new File(state.files[name]);

  return {
    name: state.name,
    lastRun: state.lastRun,
    rememberRun: (lastRun) => remember(Object.assign(state, { lastRun })),
    requestAccess: async () => undefined,
    list: () => directory().then(() => Object.keys(state.files)),
    async open(name) {
      const file = await fileNamed(name);
      // A file that the user deleted reads as an unfinished one, so its photos are written again.
      return file.exists ? fileSource(file, name) : { name, size: 0, read: async () => new Uint8Array(0) };
    },
    async create(name) {
      // iOS refuses a name that exists, which a kill just after its creation can leave.
      if (bookmarks) await this.remove(name);
      const file = (await directory()).createFile(name, 'application/zip');
      state.files[name] = file.uri;
      await remember(state);
      return fileSink(file);
    },
    async remove(name) {
      const file = await fileNamed(name);
      if (file.exists) file.delete();
      delete state.files[name];
      await remember(state);
    },
  };
}

export const { canChooseFolder, chooseFolder, chosenFolder, forgetFolder }: BackupFolders = {
  canChooseFolder: Platform.OS === 'android' || bookmarks !== null,

  async chooseFolder(name) {
    try {
      const { uri } = (await Directory.pickDirectoryAsync()).createDirectory(name);
      await remember({ name, place: (await bookmarks?.create(uri)) ?? uri, files: {}, lastRun: null });
      return true;
    } catch (error) {
      if (CANCELLED.includes((error as { code: string }).code)) return false;
      throw error;
    }
  },

  async chosenFolder() {
    const stored = await Storage.getItem(KEY);
    return stored ? toFolder(JSON.parse(stored) as Remembered) : null;
  },

  forgetFolder: () => Storage.removeItem(KEY),
};
