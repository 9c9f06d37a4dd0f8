import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { TreeNode } from '@/core/records';
import { formatPath, PATH_SEPARATOR } from '@/ui/format';
import { Text } from '@/ui/Text';

const line = { variant: 'caption', color: 'muted', numberOfLines: 1 } as const;

/** A result's groups on one line. The innermost says the most, so the outer ones give way first. */
export function PathLine({ path, style }: { path: TreeNode[]; style?: StyleProp<ViewStyle> }): ReactElement {
  const outer = path.slice(0, -1);
  return (
    <View style={[styles.path, style]}>
      <Text {...line} style={styles.outer}>
        {formatPath(outer.length > 0 ? outer : path)}
      </Text>
      {outer.length > 0 && (
        <Text {...line} style={styles.innermost}>
          {`\u00a0${PATH_SEPARATOR} ${path[outer.length].name}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row' },
  outer: { flexShrink: 1 },
  innermost: { flexShrink: 0, maxWidth: '75%' },
});
