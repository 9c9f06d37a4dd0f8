import type { TextScale } from './types';

// React Native for Web sets sizes in pixels, which ignore the browser's text size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 || 1;

export function useTextScale(): TextScale {
  return { wanted: scale, applied: scale };
}
