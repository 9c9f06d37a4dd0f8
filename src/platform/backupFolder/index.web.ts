import { type IDBPDatabase, openDB } from 'idb';
import type { FolderRun } from '@/core/backup/folder';
import { unlessDismissed } from '../browserDialogs';
import { createFile, fileSource, namesIn, openFile } from '../documents/browserFile';
import { folderGone, folderNeedsConsent } from './problems';
import type { BackupFolders, ChosenFolder } from './types';

const WRITING = { mode: 'readwrite' } as const;
const KEY = 'backupFolder';

/** The parts of the File System Access API that only Chromium has, and TypeScript does not know. */
interface PickedDirectory extends FileSystemDirectoryHandle {
  queryPermission(options: typeof WRITING): Promise<PermissionState>;
  requestPermission(options: typeof WRITING): Promise<PermissionState>;
}
const browser = globalThis as { showDirectoryPicker?(options: typeof WRITING): Promise<PickedDirectory> };

interface Remembered {
  /** The folder that the user picked, which is what the permission is for. */
  parent: PickedDirectory;
  name: string;
  lastRun: FolderRun | null;
}

let opening: Promise<IDBPDatabase> | undefined;

/** Only IndexedDB can keep a folder's handle. */
function database(): Promise<IDBPDatabase> {
  return (opening ??= openDB(KEY, 1, { upgrade: (created) => created.createObjectStore(KEY) }));
}

async function remember(state: Remembered): Promise<void> {
  await (await database()).put(KEY, state, KEY);
}

function toFolder(state: Remembered): ChosenFolder {
  const { parent, name, lastRun } = state;
  const directory = async (): Promise<FileSystemDirectoryHandle> => {
    if ((await parent.queryPermission(WRITING)) !== 'granted') throw folderNeedsConsent(name);
    return parent.getDirectoryHandle(name).catch(() => Promise.reject(folderGone(name)));
  };
  return {
    name,
    lastRun,
    rememberRun: (run) => remember({ ...state, lastRun: run }),
    requestAccess: async () => void (await parent.requestPermission(WRITING)),
    list: async () => namesIn(await directory()),
    open: async (file) => fileSource(await openFile(await directory(), file)),
    create: async (file) => createFile(await directory(), file),
    remove: async (file) => (await directory()).removeEntry(file),
  };
}

export const { canChooseFolder, chooseFolder, chosenFolder, forgetFolder }: BackupFolders = {
  canChooseFolder: 'showDirectoryPicker' in globalThis,

  async chooseFolder(name) {
    const parent = browser.showDirectoryPicker && (await unlessDismissed(browser.showDirectoryPicker(WRITING)));
    if (!parent) return false;
    await parent.getDirectoryHandle(name, { create: true });
    await remember({ parent, name, lastRun: null });
    return true;
  },

  async chosenFolder() {
    const state: Remembered | undefined = await (await database()).get(KEY, KEY);
    return state ? toFolder(state) : null;
  },

  forgetFolder: async () => (await database()).delete(KEY, KEY),
};
