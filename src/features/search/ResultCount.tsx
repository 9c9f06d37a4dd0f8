import { plural } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** The last line of a list of results. It stays blank until the count is known. */
export function ResultCount({ count }: { count: number | null }): ReactElement {
  return (
    <Text role="status" variant="caption" color="muted" style={styles.count}>
      {count === null ? ' ' : plural(count, { one: '# result', other: '# results' })}
    </Text>
  );
}

const styles = StyleSheet.create({ count: { padding: space.lg, textAlign: 'center' } });
