import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { SWIPE_WIDTH } from './useSwipe';

interface Props {
  revealed: SharedValue<number>;
  onRename: () => void;
  onDelete: () => void;
}

export function SwipeActions({ revealed, onRename, onDelete }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: SWIPE_WIDTH - revealed.get() }] }));
  const actions = [
    { label: t`Rename`, glyph: Pencil, onPress: onRename, style: styles.rename },
    { label: t`Delete`, glyph: Trash, onPress: onDelete, style: styles.delete },
  ];
  return (
    <Animated.View style={[styles.actions, sliding]}>
      {actions.map(({ label, glyph, onPress, style }) => (
        <Touchable key={label} feedback="fade" onPress={onPress} style={[styles.action, style]}>
          <Icon glyph={glyph} color="onAccent" size={20} />
          <Text variant="caption" color="onAccent" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SWIPE_WIDTH,
    flexDirection: 'row',
    backgroundColor: colors.background,
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  rename: { backgroundColor: colors.accent },
  delete: { backgroundColor: colors.danger },
  label: { textAlign: 'center' },
}));
