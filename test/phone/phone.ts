import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import type { SomeFile } from '../contracts/types';

export const isIos = process.env.EXPO_OS === 'ios';

// The space shows up code that takes a URI for a path.
export const ROOT = realpathSync(mkdtempSync(join(tmpdir(), 'a phone-')));
export const DOCUMENTS = join(ROOT, 'app/documents');
export const CACHE = join(ROOT, 'app/cache');
/** Where other apps and the user keep files. Android reaches it only through content:// addresses. */
export const OUTSIDE = join(ROOT, 'outside');

const CONTENT = 'content://provider/document/';

export const fileUri = (path: string) => `file://${encodeURI(path)}`;
export const uriOf = (path: string) =>
  !isIos && path.startsWith(OUTSIDE) ? CONTENT + encodeURIComponent(path.slice(OUTSIDE.length + 1)) : fileUri(path);
export const pathOf = (uri: string) =>
  uri.startsWith(CONTENT)
    ? join(OUTSIDE, decodeURIComponent(uri.slice(CONTENT.length)))
    : decodeURIComponent(uri.replace(/^file:\/\//, ''));

export function place(path: string, bytes: Uint8Array) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return path;
}

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).flatMap((entry) =>
    entry.isFile() ? [entry.name] : [],
  );

/** Expo's native exceptions arrive as errors with a code. */
export const codedError = (code: string, message: string) => Object.assign(new Error(message), { code });

const freshState = () => ({
  /** What the user will choose in the next picker. Null cancels. */
  chosen: null as SomeFile[] | null,
  choosesFolder: true,
  camera: 'granted' as 'granted' | 'denied',
  /** What Android's camera returned after the app was killed. */
  pendingPhotos: null as SomeFile[] | null,
  tracking: 'undetermined',
  /** What the user will answer to the system's prompt. */
  trackingAnswer: 'denied',
  online: true,
  language: 'en',
  diskFull: false,
  sharedPayloads: [] as { value: string; shareType: string; mimeType: string }[],
  sharedFile: null as SomeFile | null,
  /** Native images and file handles that have not been released. */
  held: new Set<object>(),
});

/** The state of the pretended phone, which tests set and the stand-ins read. */
export const phone = freshState();
export const systemEvents = new EventEmitter().setMaxListeners(0);

export function resetPhone() {
  Object.assign(phone, freshState());
  for (const folder of [DOCUMENTS, CACHE, OUTSIDE]) mkdirSync(folder, { recursive: true });
  // The app makes its folders once a run, so only the files go.
  for (const entry of readdirSync(join(ROOT, 'app'), { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) rmSync(join(entry.parentPath, entry.name));
  }
  for (const name of readdirSync(OUTSIDE)) rmSync(join(OUTSIDE, name), { recursive: true });
}
