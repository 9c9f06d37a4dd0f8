import { t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { Icon } from '@/ui/Icon';
import { makeStyles, radius, TARGET } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import type { CellProps } from './cell';

/** The props of a cell's main target: a button, or a checkbox while selecting. */
export function cellTarget({
  node,
  selected,
  highlighted,
  onPress,
}: CellProps): TouchableProps & { 'aria-current'?: boolean } {
  return {
    testID: 'node',
    role: selected === undefined ? 'button' : 'checkbox',
    'aria-checked': selected,
    'aria-current': highlighted || undefined,
    onPress: () => onPress(node),
  };
}

export function SelectionMark({ selected }: { selected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon glyph={selected ? CircleCheck : Circle} color={selected ? 'accent' : 'muted'} size={24} />
    </View>
  );
}

/** The way to every action that needs no gesture. Its dots are plain views, as an SVG in each row slows scrolling. */
export function MoreButton({ node, position, takeFocus, onMore }: CellProps): ReactElement {
  const styles = useStyles();
  const button = useRef<ViewInstance>(null);
  useEffect(() => {
    if (takeFocus) button.current?.focus();
  }, [takeFocus]);
  const { name } = node;
  return (
    <Touchable ref={button} aria-label={t`More for ${name}`} onPress={() => onMore(node, position)} style={styles.mark}>
      <View style={styles.dot} />
      <View style={styles.dot} />
      <View style={styles.dot} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    width: TARGET,
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.pill,
  },
  // A border, which high-contrast modes keep where they drop a background.
  dot: { borderWidth: 2, borderRadius: 2, borderColor: colors.muted },
}));
