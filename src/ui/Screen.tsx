import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, makeStyles, space } from './theme';

interface Props {
  /** Usually a `Header`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Puts the children in a padded scroll view. Leave it off for a list. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ header, footer, scroll, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
}));
