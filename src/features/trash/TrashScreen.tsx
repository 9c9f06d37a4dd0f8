import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BehaviorSubject, switchMap } from 'rxjs';
import { TRASH_DAYS } from '@/core/limits';
import type { TreeNode } from '@/core/records';
import { emptyTrash, purgeNodes, restoreNodes, watchTrash } from '@/data/actions/trash';
import { countContents } from '@/data/queries';
import { useStore } from '@/features/app/services';
import { NodeLabel, useRowHeight } from '@/features/nodes/NodeLabel';
import { describeCounts } from '@/features/nodes/summaries';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { attempt, showDone } from '@/ui/feedback';
import { briefName } from '@/ui/format';
import { Header } from '@/ui/Header';
import { offer } from '@/ui/menu';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useLive } from '@/ui/useLive';
import { withSpinner } from '@/ui/withSpinner';

const PAGE = 60;

export function TrashScreen(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const height = useRowHeight();
  const [limit$] = useState(() => new BehaviorSubject(PAGE));
  const entries = useLive(
    useMemo(() => limit$.pipe(switchMap((limit) => watchTrash(store, { offset: 0, limit }))), [store, limit$]),
  );

  const restore = async (node: TreeNode): Promise<void> => {
    const name = briefName(node.name);
    await withSpinner(t`Restoring…`, restoreNodes(store, [node.id]));
    showDone(t`Restored “${name}”`);
  };
  const deleteForGood = async (title: string, message: string, work: () => Promise<void>): Promise<void> => {
    if (!(await confirm({ title, message, action: t`Delete for good`, danger: true }))) return;
    await withSpinner(t`Deleting…`, work());
  };
  const purge = async (node: TreeNode): Promise<void> => {
    const name = briefName(node.name);
    const { groups, items } = await countContents(store, [node.id]);
    const contents = describeCounts(groups, items);
    const message = t`This removes ${contents}, photos included. It cannot be undone.`;
    await deleteForGood(t`Delete “${name}” for good?`, message, () => purgeNodes(store, [node.id]));
  };
  const purgeAll = (): Promise<void> => {
    const message = t`Everything here is removed, photos included. It cannot be undone.`;
    return deleteForGood(t`Empty Recently deleted?`, message, () => emptyTrash(store));
  };
  const openMenu = (node: TreeNode): Promise<void> =>
    offer(node.name, [
      { label: t`Restore`, glyph: ArchiveRestore, value: () => restore(node) },
      { label: t`Delete for good`, glyph: Trash, danger: true, value: () => purge(node) },
    ]);

  const promise = plural(TRASH_DAYS, {
    one: 'What you delete stays here for # day.',
    other: 'What you delete stays here for # days.',
  });
  return (
    <Screen
      header={<Header title={t`Recently deleted`} />}
      footer={
        !!entries?.length && (
          <Button
            kind="danger"
            label={t`Delete all for good`}
            onPress={() => attempt(purgeAll)}
            style={styles.footer}
          />
        )
      }
    >
      {entries?.length === 0 && <EmptyState glyph={Trash} title={t`Nothing deleted`} message={promise} />}
      {!!entries?.length && (
        <FlatList
          data={entries}
          keyExtractor={({ node }) => node.id}
          onEndReached={() => entries.length >= limit$.value && limit$.next(limit$.value * 2)}
          ListHeaderComponent={
            <Text variant="detail" color="muted" style={styles.note}>
              {promise}
            </Text>
          }
          renderItem={({ item: { node, daysLeft } }) => (
            <Touchable testID="node" onPress={() => attempt(() => openMenu(node))} style={[styles.row, { height }]}>
              <NodeLabel node={node} detail={plural(daysLeft, { one: '# day left', other: '# days left' })} />
            </Touchable>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg, outlineOffset: -2 },
  footer: { margin: space.lg },
});
