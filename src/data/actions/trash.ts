import type { Observable } from 'rxjs';

import { MAX_DEPTH } from '@/core/limits';
import type { TreeNode } from '@/core/records';
import { forEachPaced } from '@/core/task';
import { groupsIn } from '@/core/tree/contents';
import { believedElapsed, daysLeft, TRASH_MS } from '@/core/tree/trashClock';

import { readCounters, setCounters } from '../counters';
import type { Page } from '../queries';
import { Anchor, toNode, type NodeDocument } from '../schema/documents';
import type { Reader } from '../sqlite/connection';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import { hasChildren, readAllChildIds, readIds } from '../tree/children';
import type { TreeEditor } from '../tree/treeEditor';
import { watch } from '../watch';
import { tidy } from './photos';
import { finishPurges } from './purge';
import { undoWith, type Undo } from './undo';

export interface TrashEntry {
  node: TreeNode;
  daysLeft: number;
  /** Of the whole subtree, the node included. */
  contents: { groups: number; items: number };
}

/** The time that the trash has been seen to age, in milliseconds. */
async function readTrashClock(store: Store, sql: Reader): Promise<number> {
  const { trashClock, trashClockReadAt } = await readCounters(sql);
  return trashClock + believedElapsed(trashClockReadAt, store.now());
}

async function advanceTrashClock(store: Store, tx: Transaction): Promise<number> {
  // One more, so that two deletions in one millisecond keep their order.
  const trashClock = (await readTrashClock(store, tx.sql)) + 1;
  tx.run(setCounters({ trashClock, trashClockReadAt: store.now() }));
  return trashClock;
}

export async function putInTrash(
  store: Store,
  tx: Transaction,
  tree: TreeEditor,
  nodes: NodeDocument[],
): Promise<void> {
  if (nodes.length === 0) return;
  const deletedAt = await advanceTrashClock(store, tx);
  for (const { id, parentId, sortKey } of nodes) {
    await tree.move(id, Anchor.trash, { sortKey: deletedAt, deletedFrom: { parentId, sortKey } });
  }
}

/** A replaced collection that uses every level has no room as a group, so what it holds comes back without it. */
async function restoreChildren(tx: Transaction, tree: TreeEditor, group: NodeDocument): Promise<void> {
  const root = await tree.root();
  const ids = await readAllChildIds(tx.sql, group.id);
  for (const child of await tx.nodes.getAll(ids)) await tree.move(child.id, root.id);
  tx.nodes.remove(group.id);
}

async function restore(tx: Transaction, tree: TreeEditor, ids: string[]): Promise<void> {
  const nodes = (await tx.nodes.getAll([...new Set(ids)])).filter((node) => node.parentId === Anchor.trash);
  // Last deleted first: a group was deleted after whatever was deleted out of it, and must be back before that.
  for (const node of nodes.sort((a, b) => b.sortKey - a.sortKey)) {
    const from = node.deletedFrom ?? { parentId: Anchor.live, sortKey: 1 };
    if (node.contents.levels.length > MAX_DEPTH) {
      await restoreChildren(tx, tree, node);
    } else {
      const parentId = await tree.homeFor(node, from.parentId);
      await tree.move(node.id, parentId, parentId === from.parentId ? { sortKey: from.sortKey } : {});
    }
  }
}

/** Moves the nodes, with all that they hold, to Recently deleted. */
export async function trashNodes(store: Store, ids: string[]): Promise<Undo> {
  const trashed = await store.write(async (tx, tree) => {
    const nodes = await tree.selection(ids);
    await putInTrash(store, tx, tree, nodes);
    return nodes.map((node) => node.id);
  });
  return undoWith(store, (tx, tree) => restore(tx, tree, trashed));
}

/** Puts each back in its place, or at the top level if that place is gone or now lies too deep. */
export function restoreNodes(store: Store, ids: string[]): Promise<void> {
  return store.write((tx, tree) => restore(tx, tree, ids));
}

/** Last deleted first. */
export async function getTrash(store: Store, { offset, limit }: Page): Promise<TrashEntry[]> {
  const [clock, nodes] = await Promise.all([
    readTrashClock(store, store.sql),
    store
      .table('nodes')
      .select('WHERE parentId = ? ORDER BY sortKey DESC, id LIMIT ? OFFSET ?', [Anchor.trash, limit, offset]),
  ]);
  return nodes.map((node) => ({
    node: toNode(node),
    daysLeft: daysLeft(clock - node.sortKey),
    contents: { groups: groupsIn(node.contents), items: node.contents.items },
  }));
}

export function watchTrash(store: Store, page: Page): Observable<TrashEntry[]> {
  return watch(store, ['nodes'], () => getTrash(store, page));
}

/** Takes nodes out of the trash for good. `finishPurges` then deletes them. */
async function condemn(tx: Transaction, ids: string[]): Promise<void> {
  tx.isOutOfSight = true;
  await forEachPaced(await tx.nodes.getAll(ids), tx.pace, (node) => {
    if (node.parentId === Anchor.trash) tx.nodes.put({ ...node, parentId: Anchor.purging });
  });
}

function idsDeletedBy(tx: Transaction, clock: number): Promise<string[]> {
  return readIds(tx.sql, 'SELECT id FROM nodes WHERE parentId = ? AND sortKey <= ?', [Anchor.trash, clock]);
}

/** Deletes entries of the trash for good, with their photos and features. Other ids are ignored. */
export async function purgeNodes(store: Store, ids: string[]): Promise<void> {
  await store.write((tx) => condemn(tx, ids));
  await tidy(finishPurges(store));
}

export async function emptyTrash(store: Store): Promise<void> {
  await store.write(async (tx) => condemn(tx, await idsDeletedBy(tx, Number.MAX_SAFE_INTEGER)));
  await tidy(finishPurges(store));
}

export function expireTrash(store: Store): Promise<void> {
  return store.write(async (tx) => {
    if (!(await hasChildren(tx.sql, Anchor.trash))) return;
    await condemn(tx, await idsDeletedBy(tx, (await advanceTrashClock(store, tx)) - TRASH_MS));
  });
}
