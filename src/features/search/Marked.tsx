import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { matchRanges } from '@/core/text/highlight';
import { makeStyles } from '@/ui/theme';

/** The inside of a `Text`, with the query's words marked. */
export function Marked({ text, query }: { text: string; query: string }): ReactNode {
  const styles = useStyles();
  const ranges = matchRanges(text, query);
  return (
    <>
      {ranges.flatMap(([start, end], index) => [
        text.slice(index > 0 ? ranges[index - 1][1] : 0, start),
        <Text key={index} testID="match" style={styles.mark}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({ mark: { color: colors.text, backgroundColor: colors.highlight } }));
