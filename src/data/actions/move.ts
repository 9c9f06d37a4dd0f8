import type { NodeType } from '@/core/records';
import { comparator, sortInSteps, type SortOrder } from '@/core/tree/order';

import type { Store } from '../store';
import { readIndex } from '../tree/children';
import { renumber, shift } from '../tree/siblingOrder';
import { undoWith, type Undo } from './undo';

const TYPES: NodeType[] = ['group', 'item'];

/**
 * `toIndex` is where the node ends up among its siblings of one type. A caller that knows where it stands now says so
 * with `fromIndex`, which spares counting along the list.
 */
export async function reorderNode(store: Store, id: string, toIndex: number, fromIndex?: number): Promise<Undo> {
  const from = await store.write(async (tx, tree) => {
    const node = await tree.liveNode(id);
    const steps = toIndex - (fromIndex ?? (await readIndex(tx.sql, id)));
    return { parentId: node.parentId, sortKey: await shift(tx, node, toIndex <= 0 && steps < 0 ? -Infinity : steps) };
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
    const compare = comparator(order, locale);
    const arrange = async (ids: string[]): Promise<string[]> =>
      (await sortInSteps(await tx.nodes.getAll(ids), compare, tx.pace)).map((node) => node.id);
    for (const type of TYPES) before.set(type, await renumber(tx, groupId, type, arrange));
  });

  return undoWith(store, async (tx) => {
    for (const [type, earlier] of before) {
      // Children that have left since are not read, and those that have come go last.
      const stayed = (id: string): boolean => tx.nodes.peek(id)?.parentId === groupId;
      await renumber(tx, groupId, type, async (ids) => earlier.filter(stayed).concat(ids));
    }
  });
}
