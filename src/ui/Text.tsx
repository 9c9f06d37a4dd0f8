import type { ReactElement, Ref } from 'react';
import { Text as PlainText, type TextInstance, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<TextInstance>;
}

export function Text({ variant = 'body', color = 'text', style, ...rest }: Props): ReactElement {
  const { type, colors } = useTheme();
  return <PlainText {...rest} style={[type[variant], { color: colors[color] }, style]} />;
}
