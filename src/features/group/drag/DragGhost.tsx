import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { TreeNode } from '@/core/records';
import { Text } from '@/ui/Text';
import { FLOATING_SHADOW, makeStyles, radius, space } from '@/ui/theme';
import { Thumbnail } from '@/ui/Thumbnail';

const WIDTH = 200;
/** It rides above the finger, so that the target stays in sight. */
const RISE = 76;

export function DragGhost({
  node,
  pointer,
}: {
  node: TreeNode;
  pointer: SharedValue<{ x: number; y: number }>;
}): ReactElement {
  const styles = useStyles();
  const furthest = useWindowDimensions().width - WIDTH - space.sm;
  const following = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    return {
      transform: [
        { translateX: Math.max(8, Math.min(furthest, x - WIDTH / 2)) },
        { translateY: Math.max(0, y - RISE) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden testID="drag-ghost" style={[styles.ghost, following]}>
      <Thumbnail node={node} size={40} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {node.name}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ghost: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  name: { flex: 1 },
}));
