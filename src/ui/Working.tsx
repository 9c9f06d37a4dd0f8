import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, TARGET, useTheme } from './theme';

/** Work that ends sooner shows nothing, so that nothing flashes. */
export const SLOW_MS = 400;

/** Resolves to false as soon as the work ends, or to true if it is slow. */
export function isSlow(work: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(true), SLOW_MS);
    const end = (): void => {
      clearTimeout(timer);
      resolve(false);
    };
    work.then(end, end);
  });
}

export function Working(): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="muted" style={styles.words}>{t`This can take a while.`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
