import type { ReactElement } from 'react';
import { View } from 'react-native';
import { percentDone } from './format';
import { makeStyles, radius } from './theme';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }): ReactElement {
  const styles = useStyles();
  const percent = percentDone(done, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${Math.max(3, percent)}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
