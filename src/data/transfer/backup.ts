import type { PageText } from '@/core/backup/indexHtml';
import { type BackupReport, writeZip } from '@/core/backup/write';
import type { ByteSink } from '@/core/ports/bytes';
import type { TaskOptions } from '@/core/task';
import { getTotals } from '../queries';
import type { Store } from '../store';
import { liveCollection } from './collection';

export async function writeBackup(
  store: Store,
  sink: ByteSink,
  page: PageText,
  options?: TaskOptions,
): Promise<BackupReport> {
  const collection = await liveCollection(store, page);
  const { groups, items, photos } = await getTotals(store);
  const report = await writeZip(collection, { nodes: groups + items, photos }, sink, options);
  await collection.confirmUnchanged();
  return report;
}
