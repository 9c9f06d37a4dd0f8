import { t } from '@lingui/core/macro';
import type { InspectedBackup, InspectOptions } from '@/core/backup/inspect';
import { PhotoProblem } from '@/core/backup/photoProblem';
import { Cancelled, UserError } from '@/core/errors';
import { explainStorageError } from '@/core/storageErrors';
import { getTotals } from '@/data/queries';
import type { Store } from '@/data/store';
import type { Restored, RestoreMode } from '@/data/transfer/restore';
import { describeCounts } from '@/features/nodes/summaries';
import { pickFiles } from '@/platform/documents';
import { confirm } from '@/ui/confirm';
import { ask } from '@/ui/dialogs';
import { say, showDone } from '@/ui/feedback';
import { formatDate } from '@/ui/format';
import { withProgress } from '@/ui/withProgress';
import { loadJobs } from './loadJobs';
import { RestoreSheet, type RestoreTarget } from './RestoreSheet';
import { describePhotosLeftOut } from './saveFile';

interface Destination {
  target(): Promise<RestoreTarget>;
  /** Runs `work` on the store that is to hold the backup. */
  withStore(work: (store: Store) => Promise<Restored>): Promise<Restored>;
}

/** The whole conversation of a restore. Null when the user backs out or the backup is refused. */
export async function pickAndRestore(destination: Destination): Promise<Restored | null> {
  const picked = await pickFiles({ multiple: true });
  if (!picked) return null;
  const run = photoTolerantRunner();
  try {
    const backup = await run(t`Checking the backup…`, async (options) => {
      const { inspectBackup } = await loadJobs();
      return inspectBackup(picked.files, options);
    });
    const how = await askHow(backup, await destination.target());
    return await run(t`Restoring…`, async (options) => {
      const { restoreBackup } = await loadJobs();
      return destination.withStore((store) => restoreBackup(store, backup, how, options));
    });
  } catch (thrown) {
    const error = explainStorageError(thrown);
    if (error instanceof Cancelled) return null;
    if (!(error instanceof UserError)) throw error;
    // A sheet, because a toast would be gone before such a message is read.
    await confirm({ title: t`Nothing was restored`, message: say(error.text) });
    return null;
  } finally {
    picked.release();
  }
}

/** One bad photo stops a job. The user may then have it, and every later job, go on without such photos. */
function photoTolerantRunner(): <T>(title: string, job: (options: InspectOptions) => Promise<T>) => Promise<T> {
  let skipBadPhotos = false;
  return async function run(title, job) {
    try {
      return await withProgress(title, (options) => job({ ...options, skipBadPhotos }));
    } catch (error) {
      if (!(error instanceof PhotoProblem)) throw error;
      const question = { title: t`Some photos cannot be restored`, action: t`Continue without them` };
      skipBadPhotos = await confirm({ ...question, message: say(error.text) });
      if (!skipBadPhotos) throw new Cancelled();
      return run(title, job);
    }
  };
}

async function askHow(backup: InspectedBackup, target: RestoreTarget): Promise<RestoreMode> {
  const mode = await ask<RestoreMode['mode'] | null>((answer) => (
    <RestoreSheet backup={backup} target={target} onAnswer={answer} />
  ));
  if (!mode) throw new Cancelled();
  const date = formatDate(new Date().toISOString());
  return mode === 'add' ? { mode } : { mode, replacedName: t`Collection replaced on ${date}` };
}

export async function restoreInto(store: Store): Promise<void> {
  const restored = await pickAndRestore({
    async target() {
      const { groups, items } = await getTotals(store);
      return groups + items > 0 ? 'filled' : 'empty';
    },
    withStore: (work) => work(store),
  });
  if (!restored) return;
  const { added, present, photosLeftOut, undo } = restored;
  if (photosLeftOut > 0) await confirm({ title: t`Restored`, message: describePhotosLeftOut(photosLeftOut) });
  const counts = describeCounts(added.groups, added.items);
  const nothingNew = added.groups + added.items === 0 && present.groups + present.items > 0;
  if (nothingNew) showDone(t`You already have everything in this backup.`);
  else showDone(t`Restored ${counts}`, undo);
}
