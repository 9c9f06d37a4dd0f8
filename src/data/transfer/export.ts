import { BufferedSink, encodeText } from '@/core/byteStreams';
import { bookmarksHtml } from '@/core/export/bookmarks';
import { collectionCsv } from '@/core/export/csv';
import type { WalkedNode } from '@/core/export/walk';
import type { ByteSink } from '@/core/ports/bytes';
import { createPacer, type TaskOptions } from '@/core/task';
import { countContents, getNode, walkTree } from '../queries';
import { getSettings } from '../settings';
import type { Store } from '../store';

export type ExportFormat = 'html' | 'csv';

/** A group is exported with itself at the top, so that it comes back under its name. */
export async function writeExport(
  store: Store,
  { groupId, format, title }: { groupId: string; format: ExportFormat; title: string },
  sink: ByteSink,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const pace = createPacer(signal);
  const group = groupId === (await getSettings(store)).rootId ? null : await getNode(store, groupId);
  const { groups, items } = await countContents(store, [groupId]);

  async function* walk(): AsyncGenerator<WalkedNode> {
    if (group) yield { node: group, depth: 1, images: [] };
    let done = 0;
    for await (const entry of walkTree(store, groupId)) {
      yield group ? { ...entry, depth: entry.depth + 1 } : entry;
      onProgress?.((done += 1), groups + items);
      await pace();
    }
  }

  const output = new BufferedSink(sink);
  const text = format === 'csv' ? collectionCsv(walk()) : bookmarksHtml(walk(), title);
  for await (const bytes of encodeText(text)) await output.write(bytes);
  await output.flush();
}
