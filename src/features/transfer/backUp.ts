import { t } from '@lingui/core/macro';
import { updateSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { confirm } from '@/ui/confirm';
import { showDone } from '@/ui/feedback';
import { loadJobs } from './loadJobs';
import { backupPage, deliverBackup, describePhotosLeftOut, writeFile } from './saveFile';

export async function backUp(store: Store): Promise<void> {
  const file = await writeFile(
    { title: t`Backing up…`, stem: 'favorites-backup', extension: 'zip' },
    async (sink, options) => {
      const { writeBackup } = await loadJobs();
      return writeBackup(store, sink, backupPage(), options);
    },
  );
  if (!(await deliverBackup(file))) return;
  await updateSettings(store, { lastBackupAt: new Date().toISOString() });
  const { photosLeftOut } = file.result;
  if (photosLeftOut === 0) showDone(t`Backup saved`);
  else await confirm({ title: t`Backup saved`, message: describePhotosLeftOut(photosLeftOut) });
}
