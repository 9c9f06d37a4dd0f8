import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

export const lightColors = {
  background: '#FFFFFF',
  fill: '#F1F4F3',
  raised: '#FFFFFF',
  line: '#DFE4E2',
  text: '#141917',
  muted: '#5A6461',
  accent: '#00705F',
  accentSoft: '#E1F3EE',
  onAccent: '#FFFFFF',
  danger: '#B9291C',
  dangerSoft: '#FCECEA',
  highlight: '#FFF1BF',
  pressed: 'rgba(20, 25, 23, 0.07)',
  scrim: 'rgba(8, 12, 11, 0.45)',
  /** For controls that lie on a photo, in either theme. */
  photoScrim: 'rgba(0, 0, 0, 0.62)',
  onPhoto: '#FFFFFF',
  photoStage: '#000000',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0E1110',
  fill: '#1B201F',
  raised: '#151918',
  line: '#2B3230',
  text: '#F0F4F2',
  muted: '#A1ACA8',
  accent: '#4FD1B5',
  accentSoft: '#12302A',
  onAccent: '#04211B',
  danger: '#FF9085',
  dangerSoft: '#3A1A17',
  highlight: '#3F3510',
  pressed: 'rgba(240, 244, 242, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, md: 14, lg: 22, pill: 999 } as const;
export const TARGET = 44;
export const ICON_SIZE = 22;
export const COLUMN_WIDTH = 720;
export const FLOATING_SHADOW = '0 4px 18px rgba(0, 0, 0, 0.2)';
/** For text that only a screen reader meets. */
export const UNSEEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  detail: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof typeScale;

export interface Theme {
  dark: boolean;
  colors: Colors;
  /** How much larger than normal text is drawn. Rows of a fixed height grow by it. */
  textScale: number;
  type: Record<TextVariant, TextStyle>;
}

export const ThemeContext = createContext<Theme>({ dark: false, colors: lightColors, textScale: 1, type: typeScale });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the styles for the current theme, built once for each theme. */
export function makeStyles<const T extends Styles>(build: (theme: Theme) => T): () => T {
  const built = new WeakMap<Theme, T>();
  const stylesFor = (theme: Theme): T => {
    const styles = built.get(theme) ?? (StyleSheet.create(build(theme)) as T);
    built.set(theme, styles);
    return styles;
  };
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
