import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import type { TreeNode } from '@/core/records';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Child } from '../Child';
import { NodeLabel, useRowHeight } from '../NodeLabel';
import { useChildren } from '../useChildren';

interface Props {
  group: TreeNode;
  closedIds: string[];
  onOpen: (groupId: string) => void;
}

export function Subgroups({ group, closedIds, onOpen }: Props): ReactElement {
  const { t } = useLingui();
  const height = useRowHeight();
  const children = useChildren(group.id, group.groupCount);
  const closed = useMemo(() => new Set(closedIds), [closedIds]);
  const drawRow = (node: TreeNode | undefined): ReactElement => {
    if (node?.type !== 'group') return <View style={{ height }} />;
    return (
      <Touchable disabled={closed.has(node.id)} onPress={() => onOpen(node.id)} style={[styles.row, { height }]}>
        <NodeLabel node={node} />
        <Icon glyph={ChevronRight} color="muted" size={18} />
      </Touchable>
    );
  };
  return (
    <VirtualizedList
      data={children}
      getItemCount={() => group.groupCount}
      getItem={(_, index) => index}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
      renderItem={({ index }) => (
        <Child of={children} at={index}>
          {drawRow}
        </Child>
      )}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        children.show(contentOffset.y / height, (contentOffset.y + layoutMeasurement.height) / height)
      }
      ListEmptyComponent={
        <Text variant="detail" color="muted" style={styles.empty}>
          {t`No groups in here.`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg, outlineOffset: -2 },
  empty: { padding: space.xl, textAlign: 'center' },
});
