import { StyleSheet, useWindowDimensions } from 'react-native';
import { makeStyles, space, useTheme } from '@/ui/theme';

/** Room for two lines of a name and the path. One height for all, so that a long list is never measured. */
export const resultHeight = (textScale: number): number => Math.ceil(64 * textScale) + space.lg;

/** Enough rows to run past the bottom of the window, so that there is always something to scroll to the next page. */
export function useScreenful(): number {
  return Math.ceil(useWindowDimensions().height / resultHeight(useTheme().textScale)) + 1;
}

export const useRowStyles = makeStyles(({ colors, textScale }) => ({
  row: {
    height: resultHeight(textScale),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    outlineOffset: -2,
  },
  words: { flex: 1, justifyContent: 'center' },
  ruled: {
    alignSelf: 'stretch',
    paddingRight: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.line,
  },
}));
