import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Props {
  glyph: Glyph;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <View style={styles.badge}>
        <Icon glyph={glyph} size={36} />
      </View>
      <Text variant="strong" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  badge: { padding: 20, marginBottom: space.sm, borderRadius: radius.lg, backgroundColor: colors.accentSoft },
  words: { maxWidth: 360, textAlign: 'center' },
  actions: { gap: space.sm, marginTop: space.md, maxWidth: '100%' },
}));
