import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TreeNode } from '@/core/records';
import { Text } from '@/ui/Text';
import { space, useTheme } from '@/ui/theme';
import { Thumbnail } from '@/ui/Thumbnail';
import { summarize } from './summaries';

/** Rows have one height, so that a list can jump to any of them unmeasured. */
export function useRowHeight(): number {
  return Math.max(72, Math.ceil(44 * useTheme().textScale) + space.xl);
}

/** The inside of a row: thumbnail, name and a second line. */
export function NodeLabel({ node, detail = summarize(node) }: { node: TreeNode; detail?: string }): ReactElement {
  return (
    <>
      <Thumbnail node={node} />
      <View style={styles.words}>
        <Text testID="node-name" variant={node.type === 'group' ? 'strong' : 'body'} numberOfLines={detail ? 1 : 2}>
          {node.name}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, marginLeft: space.md } });
