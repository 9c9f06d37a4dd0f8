import { t } from '@lingui/core/macro';
import { BehaviorSubject } from 'rxjs';
import { Cancelled, UserError } from '@/core/errors';
import { dayStamp } from '@/core/export/fileName';
import { explainStorageError } from '@/core/storageErrors';
import { updateSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { canChooseFolder, chooseFolder, chosenFolder, forgetFolder } from '@/platform/backupFolder';
import type { ChosenFolder } from '@/platform/backupFolder/types';
import { captureException } from '@/platform/monitoring';
import { say } from '@/ui/feedback';
import { percentDone } from '@/ui/format';
import { loadJobs } from './loadJobs';
import { backupPage } from './saveFile';

export type AutomaticBackup =
  | { state: 'off' }
  | { state: 'on'; folder: ChosenFolder; photosLeftOut: number }
  | { state: 'running'; folder: ChosenFolder; percent: number }
  | { state: 'failed'; folder: ChosenFolder; error: unknown };

/** Each try keeps the photos that it wrote, so the next is quick. */
const MAX_TRIES = 5;
const RETRY_MS = 20_000;

export const automaticBackup$ = new BehaviorSubject<AutomaticBackup>({ state: 'off' });

let current: { controller: AbortController; finished: Promise<void> } | null = null;

export function describeFailure(error: unknown): string {
  const cause = error instanceof UserError ? say(error.text) : t`The folder could not be written to.`;
  return t`Automatic backup failed. ${cause}`;
}

export async function showChosenFolder(): Promise<ChosenFolder | null> {
  const folder = canChooseFolder ? await chosenFolder() : null;
  const photosLeftOut = folder?.lastRun?.photosLeftOut ?? 0;
  automaticBackup$.next(folder ? { state: 'on', folder, photosLeftOut } : { state: 'off' });
  return folder;
}

/** Joins the run in progress, if there is one. A failure is shown through `automaticBackup$`. */
export function runAutomaticBackup(store: Store): Promise<void> {
  if (!current) {
    const controller = new AbortController();
    current = { controller, finished: run(store, controller.signal).finally(() => (current = null)) };
  }
  return current.finished;
}

export async function stopAutomaticBackup(): Promise<void> {
  current?.controller.abort();
  await current?.finished;
}

async function run(store: Store, signal: AbortSignal): Promise<void> {
  const folder = await showChosenFolder();
  if (!folder) return;
  try {
    for (let tries = 1; !(await tryOnce(store, folder, signal, tries === MAX_TRIES)); tries += 1) await pause(signal);
  } catch (thrown) {
    const error = explainStorageError(thrown);
    if (!signal.aborted) {
      if (!(error instanceof UserError)) captureException(error);
      return automaticBackup$.next({ state: 'failed', folder, error });
    }
  }
  await showChosenFolder();
}

/** False when the user changed something meanwhile. */
async function tryOnce(store: Store, folder: ChosenFolder, signal: AbortSignal, last: boolean): Promise<boolean> {
  let shown = -1;
  const onProgress = (done: number, total: number): void => {
    const percent = percentDone(done, total);
    if (percent !== shown) automaticBackup$.next({ state: 'running', folder, percent: (shown = percent) });
  };
  onProgress(0, 1);
  try {
    const { backUpToFolder } = await loadJobs();
    const result = await backUpToFolder(store, folder, backupPage(), { signal, onProgress });
    if (result) {
      await folder.rememberRun(result);
      await updateSettings(store, { lastBackupAt: new Date().toISOString() });
    }
    return true;
  } catch (error) {
    if (!last && error instanceof UserError && error.text.id === 'backup.changedMeanwhile') return false;
    throw error;
  }
}

function pause(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, RETRY_MS);
    const cancel = (): void => {
      clearTimeout(timer);
      reject(new Cancelled());
    };
    if (signal.aborted) cancel();
    else signal.addEventListener('abort', cancel);
  });
}

/** The folder's name holds the time, so that choosing a place again never writes over an earlier backup. */
export async function chooseBackupFolder(store: Store): Promise<void> {
  const now = new Date();
  const time = now.toTimeString().slice(0, 8).replaceAll(':', '');
  // A browser opens its picker only straight from the tap, so the running backup is not awaited first.
  const [chosen] = await Promise.all([
    chooseFolder(`favorites-backup-${dayStamp(now)}-${time}`),
    stopAutomaticBackup(),
  ]);
  if (chosen) await runAutomaticBackup(store);
}

export async function retryAutomaticBackup(store: Store, folder: ChosenFolder): Promise<void> {
  await folder.requestAccess();
  await runAutomaticBackup(store);
}

export async function turnOffAutomaticBackup(): Promise<void> {
  await stopAutomaticBackup();
  await forgetFolder();
  await showChosenFolder();
}
