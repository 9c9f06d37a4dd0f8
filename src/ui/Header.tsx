import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { useColumnWidth } from './useColumnWidth';

/** A screen opened by its address has nothing behind it, so Back then leads to `fallback`. */
export function goBack(fallback: string = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function BackButton({ onPress = () => goBack() }: { onPress?: () => void }): ReactElement {
  const { t } = useLingui();
  return <IconButton glyph={ChevronLeft} size={28} label={t`Back`} onPress={onPress} />;
}

interface Props {
  title?: string;
  /** Back by default. With `null` there is none, and the title is large. */
  leading?: ReactNode;
  /** Buttons at the end. */
  children?: ReactNode;
}

/** With less width than this for each unit of text scale, a word of a title no longer fits beside the buttons. */
const ROOMY = 256;

export function Header({ title, leading = <BackButton />, children }: Props): ReactElement {
  const { textScale } = useTheme();
  const cramped = useColumnWidth() / textScale < ROOMY;
  const variant = cramped ? 'strong' : leading ? 'title' : 'display';
  return (
    <View style={styles.bar}>
      {leading}
      <View style={[styles.title, !leading && styles.alone]}>
        {title ? (
          <Text role="heading" aria-level={1} variant={variant} numberOfLines={textScale > 1 ? 2 : 1}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs + 2 },
  title: { flex: 1, paddingRight: space.xs },
  alone: { paddingLeft: 10 },
});
