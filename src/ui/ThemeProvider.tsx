import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useTextScale } from '@/platform/textScale';
import { darkColors, lightColors, ThemeContext, typeScale, type Theme } from './theme';

function scaleType(factor: number): Theme['type'] {
  const entries = Object.entries(typeScale).map(([variant, style]) => [
    variant,
    { ...style, fontSize: style.fontSize * factor, lineHeight: style.lineHeight * factor },
  ]);
  return Object.fromEntries(entries) as Theme['type'];
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const dark = useColorScheme() === 'dark';
  const { wanted, applied } = useTextScale();
  const theme = useMemo(
    () => ({ dark, colors: dark ? darkColors : lightColors, textScale: wanted, type: scaleType(applied) }),
    [dark, wanted, applied],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
