import type { NodeType } from '@/core/records';
import { forEachPaced } from '@/core/task';
import { keyBetween } from '@/core/tree/order';

import type { NodeDocument } from '../schema/documents';
import type { Transaction } from '../transaction';
import { readChildIds, readChildIdsAsStored } from './children';

/**
 * Gives a group's children of one type the keys 1, 2, 3 in the order that `arrange` makes of their present one, where an
 * id counts at its first mention. Returns their ids in that former order.
 */
export async function renumber(
  tx: Transaction,
  groupId: string,
  type: NodeType,
  arrange: (ids: string[]) => Promise<string[]>,
): Promise<string[]> {
  const children = await tx.nodes.getAll(await readChildIdsAsStored(tx.sql, groupId, type));
  const former = await readChildIds(tx.sql, groupId, type);
  const keys = new Map<string, number>();
  await forEachPaced(await arrange(former), tx.pace, (id) => {
    if (!keys.has(id)) keys.set(id, keys.size + 1);
  });
  await forEachPaced(children, tx.pace, (child) => {
    const sortKey = keys.get(child.id) as number;
    if (sortKey !== child.sortKey) tx.nodes.put({ ...child, sortKey });
  });
  return former;
}

/** The key for a place `steps` rows from the node's own, or at that end of a list with fewer. Null if there is no room. */
async function keyAfterSteps(tx: Transaction, node: NodeDocument, steps: number): Promise<number | null> {
  const [side, direction, end] = steps < 0 ? ['<', 'DESC', 'min'] : ['>', 'ASC', 'max'];
  const siblings = 'FROM nodes WHERE parentId = ? AND type = ?';
  const keys = Number.isFinite(steps)
    ? await tx.sql.column<number>(
        `SELECT sortKey ${siblings} AND (sortKey, id) ${side} (SELECT sortKey, id FROM nodes WHERE id = ?)
         ORDER BY sortKey ${direction}, id ${direction} LIMIT 2 OFFSET ?`,
        [node.parentId, node.type, node.id, Math.abs(steps) - 1],
      )
    : [];
  const [passed, beyond] =
    keys.length > 0
      ? keys
      : await tx.sql.column<number>(`SELECT ${end}(sortKey) ${siblings}`, [node.parentId, node.type]);
  return steps < 0 ? keyBetween(beyond, passed) : keyBetween(passed, beyond);
}

/**
 * Moves a node past `steps` of its siblings, upwards if negative, and reads no more rows than that. Returns a sortKey
 * that stands for its former place.
 */
export async function shift(tx: Transaction, node: NodeDocument, steps: number): Promise<number> {
  if (steps === 0) return node.sortKey;
  const sortKey = await keyAfterSteps(tx, node, steps);
  if (sortKey !== null) {
    tx.nodes.put({ ...node, sortKey });
    return node.sortKey;
  }

  const former = await renumber(tx, node.parentId, node.type, async (ids) => {
    const others = ids.filter((id) => id !== node.id);
    others.splice(ids.indexOf(node.id) + steps, 0, node.id);
    return others;
  });
  return former.indexOf(node.id) + (steps < 0 ? 1.5 : 0.5);
}
