import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { radius, TARGET, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  glyph: Glyph;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({ glyph, label, color, size, style, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon glyph={glyph} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
