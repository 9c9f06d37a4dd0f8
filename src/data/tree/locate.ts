import { chunks } from '@/core/chunks';
import type { TreeNode } from '@/core/records';
import { createPacer } from '@/core/task';

import { toNode, type NodeDocument } from '../schema/documents';
import type { Reader } from '../sqlite/connection';
import { DOCUMENTS_PER_STEP } from '../sqlite/pendingWrites';
import type { Store } from '../store';
import { isLive, lineage, WITH_ANCESTORS } from './lineage';

export interface Located {
  node: TreeNode;
  /** The groups that hold it, top level first, without the root. */
  path: TreeNode[];
}

/** The lineage of each id, as committed. */
export async function readLineages(store: Store, ids: string[]): Promise<NodeDocument[][]> {
  const pace = createPacer();
  const lines: NodeDocument[][] = [];
  for (const some of chunks(ids, DOCUMENTS_PER_STEP)) {
    const nodes = await store.table('nodes').select(WITH_ANCESTORS, [JSON.stringify(some)]);
    const byId = new Map(nodes.map((node) => [node.id, node]));
    lines.push(...some.map((id) => lineage(id, (wanted) => byId.get(wanted))));
    await pace();
  }
  return lines;
}

/** Each node with its path, or null where it is absent or hidden. */
export async function locate(store: Store, ids: string[]): Promise<(Located | null)[]> {
  return (await readLineages(store, ids)).map((line) =>
    isLive(line) ? { node: toNode(line[line.length - 1]), path: line.slice(1, -1).map(toNode) } : null,
  );
}

/** The ids that are live, and lie under the given group. It reads no documents, so it is quick for many. */
export async function liveAmong(sql: Reader, ids: string[], withinGroupId?: string): Promise<string[]> {
  if (ids.length === 0) return [];
  const [json] = await sql.column<string>(
    `SELECT json_group_array(json_array(id, parentId)) FROM nodes ${WITH_ANCESTORS}`,
    [JSON.stringify(ids)],
  );
  const links = new Map((JSON.parse(json) as [string, string][]).map(([id, parentId]) => [id, { id, parentId }]));
  return ids.filter((id) => {
    const line = lineage(id, (wanted) => links.get(wanted));
    return isLive(line) && (!withinGroupId || line.some((node) => node.parentId === withinGroupId));
  });
}
