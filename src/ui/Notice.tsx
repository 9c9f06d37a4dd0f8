import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Props {
  glyph: Glyph;
  message: string;
  problem?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Plain buttons. */
  children?: ReactNode;
}

/** A note that stays in the page and blocks nothing. */
export function Notice({ glyph, message, problem, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.notice, problem && styles.problem, style]}>
      <View role={problem ? 'alert' : 'status'} style={[styles.line, !!children && styles.aboveActions]}>
        <Icon glyph={glyph} color={problem ? 'danger' : 'accent'} size={20} />
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: { borderRadius: radius.md, backgroundColor: colors.accentSoft },
  problem: { backgroundColor: colors.dangerSoft },
  line: { flexDirection: 'row', gap: 10, padding: space.md },
  aboveActions: { paddingBottom: 0 },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: space.xs },
}));
