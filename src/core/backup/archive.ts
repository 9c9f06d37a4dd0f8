import { UserError } from '../errors';
import type { ByteSource } from '../ports/bytes';
import { COLLECTION_FILE, leavesFolder } from './format';
import { notBackup, unsafePath } from './problems';
import { readDirectory } from './zip/directory';
import { readEntry } from './zip/entry';
import type { ZipEntry } from './zip/records';

export interface ArchivedFile extends ZipEntry {
  source: ByteSource;
}

/** The files of a backup: one ZIP, or the several ZIPs of an automatic backup read as one. */
export interface Archive {
  collection: ArchivedFile;
  find(path: string): ArchivedFile | undefined;
  /** Of the ZIP files themselves. */
  size: number;
}

export function readArchived(file: ArchivedFile, path: string): AsyncGenerator<Uint8Array> {
  return readEntry(file.source, path, file);
}

export async function openArchive(sources: ByteSource[], pace: () => Promise<void>): Promise<Archive> {
  const files = new Map<string, ArchivedFile>();
  // Zipping an unzipped backup again usually puts it inside a folder.
  let folder: string | undefined;
  let firstProblem: UserError | undefined;

  // An automatic backup's names count up, so the newest file is read last and wins.
  for (const source of [...sources].sort((a, b) => (a.name < b.name ? -1 : 1))) {
    let unsafe: string | undefined;
    try {
      await readDirectory(source, pace, (path, entry) => {
        if (leavesFolder(path)) unsafe ??= path;
        // macOS adds a shadow of every file.
        if (path.startsWith('__MACOSX/')) return;
        files.set(path, Object.assign(entry, { source }));
        const parent = path.slice(0, path.lastIndexOf('/') + 1);
        if (path === parent + COLLECTION_FILE && parent.length < (folder?.length ?? Infinity)) folder = parent;
      });
    } catch (error) {
      // An interrupted automatic backup leaves an unfinished file beside the complete ones.
      if (sources.length === 1 || !(error instanceof UserError)) throw error;
      firstProblem ??= error;
    }
    if (unsafe) throw unsafePath(unsafe);
  }

  const find = (path: string): ArchivedFile | undefined => files.get((folder ?? '') + path);
  const collection = find(COLLECTION_FILE);
  if (!collection) throw firstProblem ?? notBackup(sources[0].name);
  return { collection, find, size: sources.reduce((sum, { size }) => sum + size, 0) };
}
