import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from './theme';

/** The width that `Screen` gives its content, known before the first layout. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(COLUMN_WIDTH, useWindowDimensions().width - left - right);
}
