import { useMemo, useState } from 'react';
import { Gesture, type LegacyPanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { gestureGuard } from '@/platform/gestureGuard';

export const SWIPE_WIDTH = 176;
const SETTLE = { duration: 160 };

interface Swipe {
  gesture: LegacyPanGesture;
  /** The row whose actions show, or -1. */
  position: number;
  /** How far they have slid in. */
  revealed: SharedValue<number>;
  close: () => void;
}

/** One gesture for the whole list: a swipeable for each row would cost frames while scrolling. */
export function useSwipe(rowHeight: number, scrollOffset: SharedValue<number>, enabled: boolean): Swipe {
  const [position, setPosition] = useState(-1);
  const swiped = useSharedValue(-1);
  const revealed = useSharedValue(0);
  const open = position >= 0;
  const { begin, end } = gestureGuard;

  const handlers = useMemo(() => {
    const close = (): void => {
      'worklet';
      swiped.set(-1);
      revealed.set(
        withTiming(0, SETTLE, (finished) => {
          if (finished) scheduleOnRN(setPosition, -1);
        }),
      );
    };
    const gesture = Gesture.Pan()
      .enabled(enabled)
      // A swipe to the right stays the system's Back, unless it closes a row.
      .activeOffsetX(open ? [-12, 12] : -12)
      .failOffsetY([-10, 10])
      .onStart(({ y }) => {
        'worklet';
        const row = Math.floor((y + scrollOffset.get()) / rowHeight);
        if (row !== swiped.get()) revealed.set(0);
        swiped.set(row);
        scheduleOnRN(begin);
        scheduleOnRN(setPosition, row);
      })
      .onChange(({ changeX }) => {
        'worklet';
        revealed.set(Math.max(0, Math.min(SWIPE_WIDTH, revealed.get() - changeX)));
      })
      .onEnd(({ velocityX }) => {
        'worklet';
        scheduleOnRN(end);
        if (revealed.get() - velocityX / 10 > SWIPE_WIDTH / 3) revealed.set(withTiming(SWIPE_WIDTH, SETTLE));
        else close();
      });
    return { gesture, close };
  }, [enabled, open, rowHeight, scrollOffset, swiped, revealed, begin, end]);

  return { ...handlers, position, revealed };
}
