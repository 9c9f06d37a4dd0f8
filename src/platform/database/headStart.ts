/**
 * A script of its own at the top of the built page. It starts SQLite's worker and has it open the files, so that both
 * are ready by the time that the app's script has loaded.
 */
import { requestLock, type Release } from './webLock';

// script/build-web fills this in.
declare const SQLITE_WORKER: string;

declare global {
  /** Our patch has expo-sqlite use it instead of starting another. */
  var startedSqliteWorker: Worker | undefined;
  /** tabLock.ts takes it from here. */
  var startedTabLock: Promise<Release | null> | undefined;
}

const worker = new Worker(SQLITE_WORKER);
worker.postMessage({ type: 'init' });
globalThis.startedSqliteWorker = worker;

globalThis.startedTabLock = requestLock({ ifAvailable: true }).then((release) => {
  if (release) worker.postMessage({ type: 'takeFiles' });
  return release;
});
