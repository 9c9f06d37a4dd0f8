import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ICON_SIZE, useTheme, type ColorName } from './theme';

/** Import each icon from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Shape, color = 'accent', size = ICON_SIZE }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={size > 30 ? 1.5 : 2} />
    </View>
  );
}
