import { UserError } from '@/core/errors';
import type { GroupLayout, Settings } from '@/core/records';

import { putInTrash } from '../actions/trash';
import { undoWith, type Undo } from '../actions/undo';
import { Anchor } from '../schema/documents';
import { patchSettings } from '../settings';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import { readAllChildIds } from '../tree/children';
import { NODE_GONE, type TreeEditor } from '../tree/treeEditor';
import type { HiddenTree } from './hiddenTree';

export interface PublishOptions {
  /** The root, the last group and the ad consent never come from a file. */
  settings?: Partial<Settings>;
  /** Of the top level, when the collection is replaced. */
  layout?: GroupLayout;
}

interface Publication {
  undo: Undo;
  /** The new nodes that hang on groups which were there before, or on the new root. */
  topIds: string[];
}

/** Applies a file's settings, and returns the patch that takes them back. */
async function applySettings(tx: Transaction, settings: Partial<Settings> = {}): Promise<Partial<Settings>> {
  const patch = { ...settings, rootId: undefined, lastGroupId: undefined, adConsent: undefined };
  const before = await patchSettings(tx, patch);
  return Object.fromEntries(Object.entries(before).filter(([name]) => patch[name as keyof Settings] !== undefined));
}

export function publishAddition(store: Store, hidden: HiddenTree, options: PublishOptions): Promise<Publication> {
  return store.write(async (tx, tree) => {
    const topIds: string[] = [];
    for (const [groupId, holderId] of hidden.holders) {
      await tree.load([holderId]);
      for (const node of await tx.nodes.getAll(await readAllChildIds(tx.sql, holderId))) {
        await tree.move(node.id, await tree.homeFor(node, groupId));
        topIds.push(node.id);
      }
      tx.nodes.remove(holderId);
    }
    const earlierSettings = await applySettings(tx, options.settings);

    // To the trash and not away, since the user may have put things of their own in the new groups by now.
    const undo = undoWith(store, async (tx, tree) => {
      await putInTrash(store, tx, tree, await tree.selection(topIds));
      await patchSettings(tx, earlierSettings);
    });
    return { undo, topIds };
  });
}

/** Makes another group the root. The present root goes to the trash as a group called `name`. */
async function swapRoot(
  store: Store,
  tx: Transaction,
  tree: TreeEditor,
  rootId: string,
  name: string,
): Promise<string> {
  const old = await tree.root();
  tree.update(old.id, { name });
  await putInTrash(store, tx, tree, [old]);
  await tree.move(rootId, Anchor.live, { name: '', sortKey: 1 });
  await patchSettings(tx, { rootId, lastGroupId: null });
  return old.id;
}

export function publishReplacement(
  store: Store,
  hidden: HiddenTree,
  replacedName: string,
  { settings, layout = 'list' }: PublishOptions,
): Promise<Publication> {
  return store.write(async (tx, tree) => {
    const rootId = hidden.holderFor(tree, Anchor.live);
    await tree.load([rootId]);
    tree.update(rootId, { layout });
    const oldRootId = await swapRoot(store, tx, tree, rootId, replacedName);
    const earlierSettings = await applySettings(tx, settings);

    const undo = undoWith(store, async (tx, tree) => {
      // Purged since, or restored as a group and so back already.
      if ((await tx.nodes.get(oldRootId))?.parentId !== Anchor.trash) throw new UserError(NODE_GONE);
      await swapRoot(store, tx, tree, oldRootId, replacedName);
      await patchSettings(tx, earlierSettings);
    });
    return { undo, topIds: await readAllChildIds(tx.sql, rootId) };
  });
}
