// After expo-file-system's FileSystemFile, FileSystemDirectory and FileSystemFileHandle, in Swift and in Kotlin.
import fs from 'node:fs';
import { join } from 'node:path';

import { CACHE, codedError, DOCUMENTS, fileUri, isIos, OUTSIDE, pathOf, phone, uriOf } from '../phone';

const stat = (path) => fs.statSync(path, { throwIfNoEntry: false });
const unableToCreate = () => codedError('ERR_UNABLE_TO_CREATE', 'Unable to create file or directory');

function needSpace() {
  // iOS words its errors in the user's language.
  if (phone.diskFull)
    throw new Error(isIos ? '空き領域が不足しています' : 'write failed: ENOSPC (No space left on device)');
}

class Handle {
  offset = 0;

  constructor(path, mode) {
    // Android makes a missing file, iOS refuses, and neither truncates.
    if (!isIos && mode !== 'r' && !stat(path)) fs.writeFileSync(path, '');
    this.mode = mode;
    this.descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+');
    phone.held.add(this);
  }

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  async readBytes(length) {
    if (this.mode === 'w') throw codedError('ERR_UNABLE_TO_READ_HANDLE', 'File opened write-only');
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
    this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  async writeBytes(bytes) {
    needSpace();
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    if (phone.held.delete(this)) fs.closeSync(this.descriptor);
  }
}

class Path {
  constructor(uri) {
    this.address = uri;
    this.path = pathOf(uri);
  }

  validatePath() {
    if (isIos && !this.address.startsWith('file:')) throw new Error('wrong type');
  }

  delete() {
    if (!stat(this.path)) throw codedError('ERR_UNABLE_TO_DELETE', 'path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends Path {
  get uri() {
    return this.address;
  }

  get exists() {
    return stat(this.path)?.isFile() ?? false;
  }

  get size() {
    return stat(this.path)?.size ?? null;
  }

  create() {
    if (this.exists || this.uri.startsWith('content:')) throw unableToCreate();
    fs.writeFileSync(this.path, '');
  }

  async write(content) {
    fs.writeFileSync(this.path, '');
    needSpace();
    fs.writeFileSync(this.path, content);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async copy(destination) {
    needSpace();
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  open(mode = 'rw') {
    return new Handle(this.path, mode);
  }
}

class FileSystemDirectory extends Path {
  get uri() {
    return this.address.replace(/\/?$/, '/');
  }

  get exists() {
    return stat(this.path)?.isDirectory() ?? false;
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists || this.uri.startsWith('content:')) throw unableToCreate();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(this.path, entry.name)) }));
  }

  /** Given a name that exists, iOS refuses and Android's providers choose another. */
  freePath(name) {
    if (!stat(join(this.path, name))) return join(this.path, name);
    if (isIos) throw unableToCreate();
    return this.freePath(name.replace(/(\.\w+)?$/, ' (1)$1'));
  }

  createFile(name) {
    const path = this.freePath(name);
    fs.writeFileSync(path, '');
    return { uri: uriOf(path) };
  }

  createDirectory(name) {
    const path = this.freePath(name);
    fs.mkdirSync(path);
    return { uri: uriOf(path) };
  }
}

export const PICKED_FOLDER = join(OUTSIDE, 'picked folder');

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  documentDirectory: `${fileUri(DOCUMENTS)}/`,
  cacheDirectory: `${fileUri(CACHE)}/`,
  get availableDiskSpace() {
    return phone.diskFull ? 0 : 1e10;
  },
  async pickDirectoryAsync() {
    if (!phone.choosesFolder)
      throw codedError(isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED', 'cancelled');
    fs.mkdirSync(PICKED_FOLDER, { recursive: true });
    return { uri: uriOf(PICKED_FOLDER) };
  },
};

export const legacyFileSystem = { readDirectoryAsync: async (uri) => fs.readdirSync(pathOf(uri)) };

/** After modules/folder-bookmark. */
export const FolderBookmark = {
  create: async (uri) => btoa(uri),
  async open(bookmark) {
    if (!stat(pathOf(atob(bookmark)))) throw new Error('The file doesn’t exist.');
    return { uri: atob(bookmark), bookmark };
  },
};
