import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space, TARGET } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  glyph?: Glyph;
  selected?: boolean;
}

/** A small pill for a tag or a filter, in a full-size target. */
export function Chip({ label, glyph, selected, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable feedback="fade" {...rest} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        {glyph && <Icon glyph={glyph} color={selected ? 'onAccent' : 'muted'} size={16} />}
        <Text variant="detail" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
