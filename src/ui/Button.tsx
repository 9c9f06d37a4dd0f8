import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space, TARGET, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

const KINDS = {
  filled: { ground: 'accent', ink: 'onAccent' },
  tinted: { ground: 'accentSoft', ink: 'accent' },
  quiet: { ground: 'fill', ink: 'text' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'tinted', glyph, disabled, style }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      feedback={ground ? 'fade' : 'shade'}
      style={[styles.button, ground ? { backgroundColor: colors[ground] } : styles.plain, style]}
    >
      {glyph && <Icon glyph={glyph} color={ink} size={20} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 18,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  plain: { paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: 'center' },
}));
