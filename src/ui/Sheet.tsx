import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { COLUMN_WIDTH, FLOATING_SHADOW, makeStyles, radius, space } from './theme';

interface Props {
  title: string;
  /** The scrim, Escape and Android's back gesture. Leave it out where an answer is needed. */
  onClose?: () => void;
  /** A stray tap on the scrim then does nothing, so that typed text is not lost. */
  guarded?: boolean;
  /** Takes most of the height and leaves scrolling to the children, for a list. */
  tall?: boolean;
  /** Takes every tap at once, but comes into sight only after this many milliseconds. */
  fadeInAfter?: number;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  children?: ReactNode;
}

const RISE = {
  animationName: { from: { transform: [{ translateY: 56 }] } },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const;

const FADE = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 200,
  animationFillMode: 'backwards',
} as const;

/** A modal panel, shown while it is mounted. iOS presents one at a time, so never open a second from inside it. */
export function Sheet({
  title,
  onClose = () => undefined,
  guarded,
  tall,
  fadeInAfter,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > COLUMN_WIDTH;
  const still = useReducedMotion();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const heading = (
    <Text role="heading" aria-level={2} variant="title" style={tall && styles.tallHeading}>
      {title}
    </Text>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.whole, fadeInAfter !== undefined && { ...FADE, animationDelay: fadeInAfter }]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, wide && styles.centred, { paddingTop: top + space.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              tall && styles.tall,
              wide ? styles.floating : { paddingBottom: bottom },
              !still && RISE,
            ]}
          >
            {tall ? (
              <>
                {heading}
                {children}
              </>
            ) : (
              <ScrollView
                // Text that overflows must be reachable, and so scrollable, by keyboard.
                tabIndex={contentHeight > viewHeight + 1 ? 0 : undefined}
                onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setContentHeight(height)}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {heading}
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={guarded ? undefined : onClose}
            style={styles.outside}
          />
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  whole: { flex: 1 },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  outside: { ...StyleSheet.absoluteFill, cursor: 'auto' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  floating: { maxWidth: 460, borderRadius: radius.lg, marginBottom: space.xl },
  tall: { height: 640 },
  tallHeading: { padding: space.lg, paddingTop: 20, paddingBottom: space.xs },
  content: { gap: space.md, padding: space.lg, paddingTop: 20 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
}));
