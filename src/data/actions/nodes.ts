import { UserError } from '@/core/errors';
import type { GroupLayout, TreeNode } from '@/core/records';
import { forEachPaced } from '@/core/task';
import { cleanName, cleanTags, nameProblem } from '@/core/text/itemText';

import { toNode } from '../schema/documents';
import { timestamp, type Store } from '../store';
import { newNode } from '../tree/newNode';
import { undoWith, type Undo } from './undo';

export interface NewGroup {
  /** The same id twice makes one group, so a double tap is harmless. */
  id?: string;
  parentId: string;
  name: string;
}

export function createGroup(store: Store, { id = store.newId(), parentId, name }: NewGroup): Promise<TreeNode> {
  return store.write(async (tx, tree) => {
    const existing = await tx.nodes.get(id);
    if (existing) return toNode(existing);
    const group = newNode({ id, type: 'group', parentId, text: { name }, createdAt: timestamp(store) });
    await tree.refuseProblem(group, parentId);
    tree.attach([{ ...group, sortKey: await tree.nextKey(parentId, 'group') }]);
    return toNode(tree.node(id));
  });
}

export function renameNode(store: Store, id: string, name: string): Promise<void> {
  return store.write(async (_, tree) => {
    const problem = nameProblem(cleanName(name));
    if (problem) throw new UserError(problem);
    await tree.liveNode(id);
    tree.update(id, { name: cleanName(name), updatedAt: timestamp(store) });
  });
}

export function setLayout(store: Store, groupId: string, layout: GroupLayout): Promise<void> {
  return store.write(async (_, tree) => {
    await tree.liveNode(groupId);
    tree.update(groupId, { layout });
  });
}

/** Tags the items among `ids`. Groups have no tags. */
export async function addTags(store: Store, ids: string[], tags: string[]): Promise<Undo> {
  const added = new Map<string, string[]>();
  await store.write(async (tx, tree) => {
    await tree.load(ids);
    const updatedAt = timestamp(store);
    for (const id of new Set(ids)) {
      if (!tree.isLive(id) || tree.node(id).type !== 'item') continue;
      const before = tree.node(id).tags;
      const after = cleanTags([...before, ...tags]);
      if (after.length === before.length) continue;
      added.set(id, after.slice(before.length));
      tree.update(id, { tags: after, updatedAt });
      await tx.pace();
    }
  });

  return undoWith(store, async (tx) => {
    await forEachPaced(await tx.nodes.getAll([...added.keys()]), tx.pace, (item) =>
      tx.nodes.put({ ...item, tags: item.tags.filter((tag) => !added.get(item.id)?.includes(tag)) }),
    );
  });
}
