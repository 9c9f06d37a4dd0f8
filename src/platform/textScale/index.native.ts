import { useWindowDimensions } from 'react-native';
import type { TextScale } from './types';

export function useTextScale(): TextScale {
  return { wanted: useWindowDimensions().fontScale, applied: 1 };
}
