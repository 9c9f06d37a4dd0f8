import type { PageText } from '@/core/backup/indexHtml';
import { type BackupReport, writeZip } from '@/core/backup/write';
import { UserError } from '@/core/errors';
import type { ByteSink } from '@/core/ports/bytes';
import type { FileStore } from '@/core/ports/files';
import type { SqlDriver } from '@/core/ports/sql';
import type { TaskOptions } from '@/core/task';
import { salvage } from '../salvage';

export interface RescueReport extends BackupReport {
  groups: number;
  items: number;
  /** Whether every record could be read. */
  complete: boolean;
}

/** Writes what can be read of a damaged database as an ordinary backup. It changes nothing. */
export async function writeRescue(
  { sql, files }: { sql: SqlDriver; files: FileStore },
  sink: ByteSink,
  page: PageText,
  options?: TaskOptions,
): Promise<RescueReport> {
  const { entries, settings, complete } = await salvage(sql);
  if (entries.length === 0) {
    throw new UserError(
      /* i18n */ { id: 'backup.nothingReadable', message: 'No group or item could be read from the damaged database.' },
    );
  }
  const { sensitivity = 'standard', language = 'system' } = settings ?? {};
  const collection = {
    header: { createdAt: new Date().toISOString(), settings: { sensitivity, language, layout: 'list' as const } },
    page,
    walk: () => entries,
    readFile: (name: string) => files.read(name),
  };
  const photos = entries.reduce((sum, { images }) => sum + images.length, 0);
  const report = await writeZip(collection, { nodes: entries.length, photos }, sink, options);
  const items = entries.filter(({ node }) => node.type === 'item').length;
  return { ...report, groups: entries.length - items, items, complete };
}
