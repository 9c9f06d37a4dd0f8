import { plural, t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { TRASH_DAYS } from '@/core/limits';
import type { TreeNode } from '@/core/records';
import { moveNodes } from '@/data/actions/move';
import { addTags, createGroup, renameNode } from '@/data/actions/nodes';
import { trashNodes } from '@/data/actions/trash';
import { countContents, getNode } from '@/data/queries';
import type { Store } from '@/data/store';
import { useStore } from '@/features/app/services';
import { confirm } from '@/ui/confirm';
import { ask } from '@/ui/dialogs';
import { showDone } from '@/ui/feedback';
import { briefName } from '@/ui/format';
import { Sheet } from '@/ui/Sheet';
import { withSpinner } from '@/ui/withSpinner';
import { NameForm, type NameFormProps } from './NameForm';
import { pickGroup } from './picker/pickGroup';
import { describeCounts } from './summaries';
import { splitTags } from './tags';

/** Each asks what it must, does the work, and resolves to whether it was done. */
interface NodeActions {
  newGroup(parentId: string): Promise<boolean>;
  rename(node: TreeNode): Promise<boolean>;
  tag(ids: string[]): Promise<boolean>;
  move(ids: string[], fromGroupId: string): Promise<boolean>;
  moveTo(ids: string[], groupId: string): Promise<boolean>;
  remove(ids: string[]): Promise<boolean>;
}

function askLine(
  { title, ...form }: { title: string } & Omit<NameFormProps, 'onSubmit' | 'onCancel'>,
  work: (text: string) => Promise<unknown>,
): Promise<boolean> {
  return ask<boolean>((answer) => (
    <Sheet guarded title={title} onClose={() => answer(false)}>
      <NameForm {...form} onSubmit={(text) => work(text).then(() => answer(true))} onCancel={() => answer(false)} />
    </Sheet>
  ));
}

function createNodeActions(store: Store): NodeActions {
  const moveTo = async (ids: string[], groupId: string): Promise<boolean> => {
    const undo = await withSpinner(t`Moving…`, moveNodes(store, ids, groupId));
    const name = briefName((await getNode(store, groupId))?.name || t`Home`);
    showDone(t`Moved to “${name}”`, undo);
    return true;
  };

  return {
    moveTo,
    newGroup(parentId) {
      const id = store.newId();
      return askLine({ title: t`New group`, label: t`Name`, action: t`Create` }, (name) =>
        createGroup(store, { id, parentId, name }),
      );
    },
    rename: (node) =>
      askLine({ title: t`Rename`, label: t`Name`, action: t`Save`, initial: node.name }, (name) =>
        renameNode(store, node.id, name),
      ),
    tag: (ids) =>
      askLine(
        { title: t`Add tags`, label: t`Tags`, action: t`Add`, note: t`Separate tags with commas` },
        async (text) => showDone(t`Tags added`, await addTags(store, ids, splitTags(text))),
      ),
    async move(ids, fromGroupId) {
      const groupId = await pickGroup({ title: t`Move to…`, action: t`Move here`, startAt: fromGroupId, moving: ids });
      return groupId !== null && moveTo(ids, groupId);
    },
    async remove(ids) {
      const [{ groups, items }, only] = await Promise.all([
        withSpinner(t`Checking…`, countContents(store, ids)),
        ids.length === 1 ? getNode(store, ids[0]) : null,
      ]);
      const name = only && briefName(only.name);
      const contents = describeCounts(groups, items);
      const agreed = await confirm({
        title: name ? t`Delete “${name}”?` : t`Delete the selection?`,
        message: t`This deletes ${contents}. You can restore from Recently deleted for ${plural(TRASH_DAYS, { one: '# day', other: '# days' })}.`,
        action: t`Delete`,
        danger: true,
      });
      if (!agreed) return false;
      const undo = await withSpinner(t`Deleting…`, trashNodes(store, ids));
      showDone(name ? t`Deleted “${name}”` : t`Deleted ${contents}`, undo);
      return true;
    },
  };
}

export function useNodeActions(): NodeActions {
  const store = useStore();
  return useMemo(() => createNodeActions(store), [store]);
}
