import { forEachPaced } from '@/core/task';

import type { NodeDocument } from './schema/documents';
import { RECORDS, type Reader } from './sqlite/connection';
import type { Change } from './sqlite/pendingWrites';
import type { Transaction } from './transaction';
import { HIDDEN_PARENTS } from './tree/scope';

export interface TagCount {
  tag: string;
  count: number;
}

/** Tags are counted for the group that holds the item, and once more under this name for the whole database. */
const EVERYWHERE = '';

export async function updateTagCounts(tx: Transaction, changes: Change<NodeDocument>[]): Promise<void> {
  const amounts = new Map<string, [groupId: string, tag: string, amount: number]>();
  const count = (node: NodeDocument | null, amount: number): void => {
    if (!node) return;
    for (const tag of node.tags) {
      for (const groupId of [node.parentId, EVERYWHERE]) {
        const key = `${groupId} ${tag}`;
        amounts.set(key, [groupId, tag, (amounts.get(key)?.[2] ?? 0) + amount]);
      }
    }
  };
  await forEachPaced(changes, tx.pace, ({ before, after }) => {
    if (before?.tags === after?.tags && before?.parentId === after?.parentId) return;
    count(before, -1);
    count(after, 1);
  });

  const rows = [...amounts.values()].filter(([, , amount]) => amount !== 0);
  if (rows.length === 0) return;
  tx.run([
    `INSERT INTO tag_counts SELECT fields ->> 0, fields ->> 1, fields ->> 2 FROM ${RECORDS} WHERE true
     ON CONFLICT DO UPDATE SET count = count + excluded.count`,
    [JSON.stringify(rows)],
  ]);
  const lowered = rows.filter(([, , amount]) => amount < 0);
  if (lowered.length === 0) return;
  tx.run([
    'DELETE FROM tag_counts WHERE (groupId, tag) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?)) AND count = 0',
    [JSON.stringify(lowered)],
  ]);
}

/** The whole database's counts less those of hidden groups, which are few. */
export async function readPopularTags(sql: Reader, limit: number): Promise<TagCount[]> {
  const rows = await sql.all<[string, number]>(
    `SELECT tag, sum(count) AS total FROM (
       SELECT tag, count FROM tag_counts WHERE groupId = '${EVERYWHERE}'
       UNION ALL SELECT tag, -count FROM tag_counts WHERE groupId IN (${HIDDEN_PARENTS})
     ) GROUP BY tag HAVING total > 0 ORDER BY total DESC, tag LIMIT ?`,
    [limit],
  );
  return rows.map(([tag, count]) => ({ tag, count }));
}
