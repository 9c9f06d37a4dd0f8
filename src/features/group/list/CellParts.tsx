import { t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { TARGET } from '@/ui/theme';
import type { TouchableProps } from '@/ui/Touchable';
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
  return (
    <View style={styles.mark}>
      <Icon glyph={selected ? CircleCheck : Circle} color={selected ? 'accent' : 'muted'} size={24} />
    </View>
  );
}

/** The way to every action that needs no gesture. */
export function MoreButton({ node, position, takeFocus, onMore }: CellProps): ReactElement {
  const button = useRef<ViewInstance>(null);
  useEffect(() => {
    if (takeFocus) button.current?.focus();
  }, [takeFocus]);
  const { name } = node;
  return (
    <IconButton
      ref={button}
      glyph={Ellipsis}
      size={20}
      color="muted"
      label={t`More for ${name}`}
      onPress={() => onMore(node, position)}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
