import type { NodeType } from '@/core/records';
import { comparator, keyBetween, sortInSteps, type SortOrder } from '@/core/tree/order';

import type { NodeDocument } from '../schema/documents';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import { readChildIds } from '../tree/children';
import { undoWith, type Undo } from './undo';

type Neighbours = [before: number | undefined, after: number | undefined];

const TYPES: NodeType[] = ['group', 'item'];

async function renumber(tx: Transaction, orderedIds: string[]): Promise<void> {
  for (const [index, node] of (await tx.nodes.getAll(orderedIds)).entries()) {
    if (node.sortKey !== index + 1) tx.nodes.put({ ...node, sortKey: index + 1 });
    await tx.pace();
  }
}

/** The keys on either side of a place among the node's siblings. They are counted from the nearer end of the list. */
async function keysAround(tx: Transaction, node: NodeDocument, index: number, siblings: number): Promise<Neighbours> {
  const fromEnd = index > siblings / 2;
  const skipped = fromEnd ? siblings - index : index;
  const direction = fromEnd ? 'DESC' : 'ASC';
  const keys = await tx.sql.column<number>(
    `SELECT sortKey FROM nodes WHERE parentId = ? AND type = ? AND id != ?
     ORDER BY sortKey ${direction}, id ${direction} LIMIT 2 OFFSET ?`,
    [node.parentId, node.type, node.id, Math.max(0, skipped - 1)],
  );
  const [outer, inner] = skipped === 0 ? [undefined, keys[0]] : keys;
  return fromEnd ? [inner, outer] : [outer, inner];
}

/** Returns a sortKey that stands for the node's former place. */
async function placeAt(
  tx: Transaction,
  node: NodeDocument,
  parent: NodeDocument,
  wantedIndex: number,
): Promise<number> {
  const siblings = (node.type === 'group' ? parent.groupCount : parent.itemCount) - 1;
  const index = Math.max(0, Math.min(wantedIndex, siblings));
  const [before, after] = await keysAround(tx, node, index, siblings);
  if ((before ?? -Infinity) < node.sortKey && node.sortKey < (after ?? Infinity)) return node.sortKey;
  const sortKey = keyBetween(before, after);
  if (sortKey !== null) {
    tx.nodes.put({ ...node, sortKey });
    return node.sortKey;
  }

  const ids = await readChildIds(tx.sql, parent.id, node.type);
  const formerIndex = ids.indexOf(node.id);
  ids.splice(index, 0, ...ids.splice(formerIndex, 1));
  await renumber(tx, ids);
  return formerIndex + (index < formerIndex ? 1.5 : 0.5);
}

/** `toIndex` is where the node ends up among its siblings of one type. */
export async function reorderNode(store: Store, id: string, toIndex: number): Promise<Undo> {
  const from = await store.write(async (tx, tree) => {
    const node = await tree.liveNode(id);
    return { parentId: node.parentId, sortKey: await placeAt(tx, node, tree.node(node.parentId), toIndex) };
  });

  return undoWith(store, async (_, tree) => {
    const [node] = await tree.selection([id]);
    if (node?.parentId === from.parentId) tree.update(id, { sortKey: from.sortKey });
  });
}

/** Puts the nodes last in the target, in the order given. If one cannot go there, none moves. */
export async function moveNodes(store: Store, ids: string[], targetId: string): Promise<Undo> {
  const moved = await store.write(async (_, tree) => {
    const nodes = (await tree.selection(ids)).filter((node) => node.parentId !== targetId);
    for (const node of nodes) {
      await tree.refuseProblem(node, targetId);
      await tree.move(node.id, targetId);
    }
    return nodes.map(({ id, parentId, sortKey }) => ({ id, parentId, sortKey }));
  });

  return undoWith(store, async (_, tree) => {
    await tree.load(moved.map(({ id }) => id));
    for (const { id, parentId, sortKey } of moved) {
      if (!tree.isLive(id) || tree.node(id).parentId !== targetId) continue;
      await tree.refuseProblem(tree.node(id), parentId);
      await tree.move(id, parentId, { sortKey });
    }
  });
}

/** Sorts a group's subgroups and items once. They can be dragged about again afterwards. */
export async function sortGroup(store: Store, groupId: string, order: SortOrder, locale: string): Promise<Undo> {
  const before = new Map<NodeType, string[]>();
  await store.write(async (tx, tree) => {
    await tree.liveNode(groupId);
    for (const type of TYPES) {
      const ids = await readChildIds(tx.sql, groupId, type);
      before.set(type, ids);
      const sorted = await sortInSteps(await tx.nodes.getAll(ids), comparator(order, locale), tx.pace);
      const sortedIds = sorted.map((node) => node.id);
      await renumber(tx, sortedIds);
    }
  });

  return undoWith(store, async (tx) => {
    for (const [type, earlier] of before) {
      const present = new Set(await readChildIds(tx.sql, groupId, type));
      await renumber(tx, [...new Set([...earlier.filter((id) => present.has(id)), ...present])]);
    }
  });
}
