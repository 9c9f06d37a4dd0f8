import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TreeNode } from '@/core/records';
import { childIds } from '@/data/queries';
import { useStore } from '@/features/app/services';
import { useNodeActions } from '@/features/nodes/useNodeActions';
import { attempt } from '@/ui/feedback';
import { Header } from '@/ui/Header';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { makeStyles, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { withSpinner } from '@/ui/withSpinner';
import type { Selection } from './useSelection';

interface Props {
  group: TreeNode;
  selection: Selection;
}

export function SelectionHeader({ group, selection }: Props): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const count = selection.ids?.size ?? 0;
  const all = count === group.groupCount + group.itemCount;
  const toggleAll = async (): Promise<void> => {
    if (all) return selection.select([]);
    const reading = Promise.all([childIds(store, group.id, 'group'), childIds(store, group.id, 'item')]);
    selection.select((await withSpinner(t`Checking…`, reading)).flat());
  };
  return (
    <Header
      title={plural(count, { other: '# selected' })}
      leading={<IconButton glyph={X} label={t`Stop selecting`} onPress={selection.end} />}
    >
      <IconButton glyph={ListChecks} label={all ? t`Select none` : t`Select all`} onPress={() => attempt(toggleAll)} />
    </Header>
  );
}

export function SelectionToolbar({ group, selection }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const actions = useNodeActions();
  const tools = [
    { label: t`Move`, glyph: FolderInput, color: 'accent', run: (ids: string[]) => actions.move(ids, group.id) },
    { label: t`Tag`, glyph: Tag, color: 'accent', run: actions.tag },
    { label: t`Delete`, glyph: Trash, color: 'danger', run: actions.remove },
  ] as const;
  return (
    <View style={styles.toolbar}>
      {tools.map(({ label, glyph, color, run }) => (
        <Touchable
          key={label}
          disabled={!selection.ids?.size}
          onPress={() => attempt(async () => (await run([...(selection.ids ?? [])])) && selection.end())}
          style={styles.tool}
        >
          <Icon glyph={glyph} color={color} />
          <Text variant="caption" color={color}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  tool: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
