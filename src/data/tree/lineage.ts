import { MAX_DEPTH } from '@/core/limits';
import { databaseDamaged } from '@/core/storageErrors';
import { forEachPaced } from '@/core/task';

import { Anchor } from '../schema/documents';

interface Linked {
  id: string;
  parentId: string;
}

/** Picks the nodes in a JSON list of ids, and all their ancestors. */
export const WITH_ANCESTORS = `WHERE id IN (
  WITH RECURSIVE line(id) AS (
    SELECT value FROM json_each(?) UNION SELECT nodes.parentId FROM line CROSS JOIN nodes ON nodes.id = line.id
  ) SELECT id FROM line)`;

/** The node and its ancestors, the topmost first. Empty when there is no such node. */
export function lineage<Node extends Linked>(id: string, find: (id: string) => Node | null | undefined): Node[] {
  const line: Node[] = [];
  for (let node = find(id); node; node = find(node.parentId)) {
    // Far more than any tree holds, so this is a cycle.
    if (line.length > 2 * MAX_DEPTH) throw databaseDamaged();
    line.push(node);
  }
  return line.reverse();
}

/** A live lineage starts at the root. */
export function isLive(line: Linked[]): boolean {
  return line[0]?.parentId === Anchor.live;
}

/** The live nodes among `lines`, each once, without those that lie under another of them. */
export async function topmost<Node extends Linked>(lines: Node[][], pace: () => Promise<void>): Promise<Node[]> {
  const chosen = new Map<string, Node[]>();
  await forEachPaced(lines, pace, (line) => {
    if (isLive(line) && line.length > 1) chosen.set(line[line.length - 1].id, line);
  });
  const tops: Node[] = [];
  await forEachPaced([...chosen.values()], pace, (line) => {
    if (!line.some((node) => chosen.has(node.parentId))) tops.push(line[line.length - 1]);
  });
  return tops;
}
