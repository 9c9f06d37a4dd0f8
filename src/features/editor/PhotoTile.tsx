import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { StoredPhoto } from '@/core/records';
import { gestureGuard } from '@/platform/gestureGuard';
import { feelLift, feelTick } from '@/platform/haptics';
import { Photo } from '@/ui/Photo';
import { makeStyles, radius } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { moved } from './drafts';
import { cornerOf, placeAt, type StripLayout } from './stripLayout';

interface Props {
  photo: StoredPhoto;
  index: number;
  count: number;
  layout: StripLayout;
  /** The photos' ids as shown, which runs ahead of the draft during a drag. */
  order: SharedValue<string[]>;
  onPress: (index: number) => void;
  onMove: (from: number, to: number) => void;
}

const HOLD_MS = 350;
const SLOP: [number, number] = [-8, 8];
const NEVER: [number, number] = [-10_000, 10_000];
const GLIDE = { duration: 160 };
const KEY_STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

function lift(): void {
  gestureGuard.begin();
  feelLift();
}

export function PhotoTile({ photo, index, count, layout, order, onPress, onMove }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { id } = photo;
  const held = useSharedValue<{ x: number; y: number } | null>(null);

  const drop = (to: number): void => {
    gestureGuard.end();
    onMove(index, to);
  };

  const onActivate = (): void => {
    'worklet';
    held.set(cornerOf(layout, index));
    scheduleOnRN(lift);
  };
  const onUpdate = ({ translationX, translationY }: { translationX: number; translationY: number }): void => {
    'worklet';
    const home = cornerOf(layout, index);
    const corner = { x: home.x + translationX, y: home.y + translationY };
    held.set(corner);
    const [from, to] = [order.get().indexOf(id), placeAt(layout, corner.x, corner.y, count)];
    if (from === to) return;
    order.set(moved(order.get(), from, to));
    scheduleOnRN(feelTick);
  };
  const onDeactivate = (): void => {
    'worklet';
    held.set(null);
    scheduleOnRN(drop, order.get().indexOf(id));
  };
  // On a phone a vertical swipe scrolls the form, so a drag starts sideways or after a hold.
  const activeOffsetY = Platform.OS === 'web' ? SLOP : NEVER;
  const pull = usePanGesture({ onActivate, onUpdate, onDeactivate, activeOffsetX: SLOP, activeOffsetY });
  const hold = usePanGesture({ onActivate, onUpdate, onDeactivate, activateAfterLongPress: HOLD_MS });
  const gesture = useCompetingGestures(pull, hold);

  const place = useAnimatedStyle(() => {
    const lifted = held.get();
    const shownAt = order.get().indexOf(id);
    const { x, y } = cornerOf(layout, shownAt < 0 ? index : shownAt);
    return {
      zIndex: lifted ? 2 : 1,
      transform: [
        { translateX: lifted ? lifted.x : withTiming(x, GLIDE) },
        { translateY: lifted ? lifted.y : withTiming(y, GLIDE) },
        { scale: withTiming(lifted ? 1.08 : 1, GLIDE) },
      ],
    };
  });

  const position = index + 1;
  return (
    <Animated.View testID="draft-photo" style={[styles.place, { width: layout.size, height: layout.size }, place]}>
      <GestureDetector gesture={gesture}>
        <Touchable
          feedback="fade"
          aria-label={t`Photo ${position} of ${count}`}
          onPress={() => onPress(index)}
          onKeyDown={({ nativeEvent }) => onMove(index, index + (KEY_STEPS[nativeEvent.key] ?? 0))}
          style={styles.tile}
        >
          <Photo file={photo.thumbFile} style={StyleSheet.absoluteFill} />
        </Touchable>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: { position: 'absolute', left: 0, top: 0 },
  tile: { flex: 1, borderRadius: radius.md, backgroundColor: colors.fill, overflow: 'hidden' },
}));
