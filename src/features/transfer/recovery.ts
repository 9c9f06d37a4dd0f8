import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { openStore } from '@/data/store';
import { describeCounts } from '@/features/nodes/summaries';
import { openDatabase, replaceDatabase } from '@/platform/database';
import { files } from '@/platform/files';
import { confirm } from '@/ui/confirm';
import { loadJobs } from './loadJobs';
import { pickAndRestore } from './restore';
import { backupPage, describePhotosLeftOut, writeFile } from './saveFile';

export async function saveWhatCanBeRead(): Promise<void> {
  const file = await writeFile(
    { title: t`Reading…`, stem: 'favorites-rescued', extension: 'zip' },
    async (sink, options) => {
      const { writeRescue } = await loadJobs();
      const sql = await openDatabase();
      return writeRescue({ sql, files }, sink, backupPage(), options).finally(() => sql.close());
    },
  );
  await file.deliver();
  const { groups, items, complete, photosLeftOut } = file.result;
  const counts = describeCounts(groups, items);
  const sentences = [
    !complete && t`Some records could not be read.`,
    photosLeftOut > 0 && describePhotosLeftOut(photosLeftOut),
    t`The file is an ordinary backup: restore it here to go on with what it holds.`,
  ];
  await confirm({ title: t`Rescued ${counts}`, message: sentences.filter(Boolean).join('\n') });
}

/** True once a new database holds the backup. Otherwise the damaged one stays in its place. */
export async function restoreOverDamaged(): Promise<boolean> {
  const restored = await pickAndRestore({
    target: async () => 'damaged',
    withStore: (work) =>
      replaceDatabase(async (sql) => {
        const store = await openStore({ sql, files, newId: randomUUID });
        return work(store).finally(() => store.close());
      }),
  });
  if (restored?.photosLeftOut)
    await confirm({ title: t`Restored`, message: describePhotosLeftOut(restored.photosLeftOut) });
  return restored !== null;
}
