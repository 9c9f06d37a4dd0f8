import { useLingui } from '@lingui/react/macro';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defer } from 'rxjs';
import { createGroup } from '@/data/actions/nodes';
import { getNode, moveProblem } from '@/data/queries';
import { useSettings, useStore } from '@/features/app/services';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { say } from '@/ui/feedback';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useLive } from '@/ui/useLive';
import { Breadcrumb } from '../Breadcrumb';
import { NameForm } from '../NameForm';
import { useGroup } from '../useGroup';
import { Subgroups } from './Subgroups';

export interface PickerRequest {
  title: string;
  /** The label of the button that chooses the open group. */
  action: string;
  startAt: string;
  /** Nodes to be moved. Groups among them cannot be opened, so neither can their descendants. */
  moving?: string[];
}

const NOTHING: string[] = [];

export function GroupPicker({
  title,
  action,
  startAt,
  moving = NOTHING,
  onAnswer,
}: PickerRequest & { onAnswer: (groupId: string | null) => void }): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { rootId } = useSettings();
  const [groupId, setGroupId] = useState(startAt);
  const [newGroupId, setNewGroupId] = useState<string | null>(null);
  const placed = useGroup(groupId);
  if (placed === null && groupId !== rootId) setGroupId(rootId);

  const verdict = useLive(
    useMemo(
      () =>
        defer(async () => {
          if (moving.length === 0) return { problem: null, there: false };
          const there = (await getNode(store, moving[0]))?.parentId === groupId;
          return { problem: there ? null : await moveProblem(store, moving, groupId), there };
        }),
      [store, moving, groupId],
    ),
  );

  const open = (id: string): void => {
    setNewGroupId(null);
    setGroupId(id);
  };
  const create = async (id: string, name: string): Promise<void> => {
    await createGroup(store, { id, parentId: groupId, name });
    open(id);
  };

  const footer = newGroupId ? (
    <NameForm
      label={t`Name of the new group`}
      action={t`Create`}
      onSubmit={(name) => create(newGroupId, name)}
      onCancel={() => setNewGroupId(null)}
    />
  ) : (
    <>
      {verdict?.problem && (
        <Text role="alert" variant="detail" color="danger">
          {say(verdict.problem)}
        </Text>
      )}
      <Button kind="plain" glyph={FolderPlus} label={t`New group`} onPress={() => setNewGroupId(store.newId())} />
      <ButtonRow>
        <Button kind="quiet" label={t`Cancel`} onPress={() => onAnswer(null)} />
        <Button
          kind="filled"
          label={action}
          disabled={!verdict || verdict.there || !!verdict.problem}
          onPress={() => onAnswer(groupId)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet tall guarded={!!newGroupId} title={title} onClose={() => onAnswer(null)} footer={footer}>
      <Breadcrumb path={placed?.path ?? []} onOpen={open} />
      <View style={styles.list}>
        {placed && <Subgroups key={groupId} group={placed.group} closedIds={moving} onOpen={open} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
