import { type FolderOptions, type FolderRun, settleFolder, updateFolder } from '@/core/backup/folder';
import type { PageText } from '@/core/backup/indexHtml';
import type { BackupFolder } from '@/core/ports/bytes';
import { getTotals } from '../queries';
import type { Store } from '../store';
import { liveCollection } from './collection';

/** Brings the folder up to date. Null when the collection is empty, which must not replace a backup of a full one. */
export async function backUpToFolder(
  store: Store,
  folder: BackupFolder & { lastRun: FolderRun | null },
  page: PageText,
  options?: FolderOptions,
): Promise<FolderRun | null> {
  const { lastRun } = folder;
  const whole = await settleFolder(folder, lastRun?.files ?? []);
  const { groups, items } = await getTotals(store);
  if (groups + items === 0) return null;

  const collection = await liveCollection(store, page);
  if (whole && lastRun?.stamp === collection.stamp) return lastRun;
  const report = await updateFolder(collection, folder, { ...options, confirm: collection.confirmUnchanged });
  return { ...report, stamp: collection.stamp };
}
