import { t } from '@lingui/core/macro';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Table from 'lucide-react-native/icons/table';
import { getNode } from '@/data/queries';
import type { Store } from '@/data/store';
import { choose } from '@/ui/menu';
import { loadJobs } from './loadJobs';
import { writeFile } from './saveFile';

/** Asks for the format, then shares or downloads the file. The root's id exports everything. */
export async function exportGroup(store: Store, groupId: string): Promise<void> {
  // The top level has no name.
  const name = (await getNode(store, groupId))?.name;
  const format = await choose(name ? t`Export “${name}”` : t`Export everything`, [
    { value: 'html', glyph: Bookmark, label: t`Bookmarks (HTML)`, detail: t`For browsers. Without photos.` },
    {
      value: 'csv',
      glyph: Table,
      label: t`Spreadsheet (CSV)`,
      detail: t`For Excel, Numbers or Sheets. Without photos.`,
    },
  ]);
  if (!format) return;
  const title = name || t`Favorites`;
  const file = await writeFile({ title: t`Exporting…`, stem: title, extension: format }, async (sink, options) => {
    const { writeExport } = await loadJobs();
    return writeExport(store, { groupId, format, title }, sink, options);
  });
  await file.deliver();
}
