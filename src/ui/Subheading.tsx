import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from './Text';

export function Subheading({ title, style }: { title: string; style?: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" color="muted" style={style}>
      {title}
    </Text>
  );
}
