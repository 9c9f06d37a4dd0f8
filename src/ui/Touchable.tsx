import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewInstance, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** `shade` suits rows and bare icons; `fade` suits things with a colour or a photo of their own. */
  feedback?: 'shade' | 'fade';
  ref?: Ref<ViewInstance>;
}

export function Touchable({ style, feedback = 'shade', role = 'button', ...rest }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'shade' ? { backgroundColor: colors.pressed } : { opacity: 0.72 };
  // In a browser only buttons answer the space bar by themselves.
  const onKeyDown: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    rest.onPress?.();
  };
  return (
    <Pressable
      role={role}
      onKeyDown={role === 'radio' || role === 'checkbox' ? onKeyDown : undefined}
      {...rest}
      style={({ pressed }) => [style, pressed && pressedStyle, rest.disabled && { opacity: 0.4 }]}
    />
  );
}
