import { useEffect, useMemo, useState } from 'react';
import { Gesture, type LegacyPanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { gestureGuard } from '@/platform/gestureGuard';
import { feelLift, feelTick } from '@/platform/haptics';
import { useStableCallback } from '@/ui/useStableCallback';
import { aim, type Rows } from './aim';
import { contains, type DropZones } from './useDropZones';

const LONG_PRESS_MS = 350;

/** A row's position in the list, or the id of a breadcrumb segment. */
export type Spot = number | string;

export interface Drag {
  source: Spot;
  /** The group that it would go into. */
  target: Spot | null;
}

interface Options {
  rows: Rows;
  rowHeight: number;
  rootId: string;
  enabled: boolean;
  dropZones: DropZones;
  scrollOffset: SharedValue<number>;
  onDrop: (drag: Drag) => void;
}

export interface Dragging {
  drag: Drag | null;
  pointer: SharedValue<{ x: number; y: number }>;
  breadcrumbGesture: LegacyPanGesture;
  /** Props for the reorderable list, which opens the gap and scrolls at the edges. */
  list: { panGesture: LegacyPanGesture; liftedIndex: SharedValue<number>; resolveIndex: () => number };
}

/** Follows a long-pressed row or breadcrumb segment, and works out on the UI thread what it is over. */
export function useDrag({ rows, rowHeight, rootId, enabled, dropZones, scrollOffset, onDrop }: Options): Dragging {
  const [drag, setDrag] = useState<Drag | null>(null);
  const held = useSharedValue<Drag | null>(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const liftedIndex = useSharedValue(-1);
  const gap = useSharedValue(-1);
  const geometry = useSharedValue({ ...rows, rowHeight, enabled });
  const { groupCount, count } = rows;
  useEffect(
    () => geometry.set({ groupCount, count, rowHeight, enabled }),
    [geometry, groupCount, count, rowHeight, enabled],
  );

  const lifted = useStableCallback((started: Drag) => {
    gestureGuard.begin();
    feelLift();
    setDrag(started);
  });
  const aimed = useStableCallback((current: Drag) => {
    if (current.target !== null) feelTick();
    setDrag(current);
  });
  const released = useStableCallback((ended: Drag | null) => {
    gestureGuard.end();
    setDrag(null);
    if (ended) onDrop(ended);
  });

  const { zones, measure } = dropZones;
  const gestures = useMemo(() => {
    const slotAt = (y: number): number => {
      'worklet';
      return (y - zones.get().list.y + scrollOffset.get()) / geometry.get().rowHeight;
    };
    const segmentAt = (x: number, y: number): string | null => {
      'worklet';
      return zones.get().segments.find((box) => contains(box, x, y))?.id ?? null;
    };

    const track = (): number => {
      'worklet';
      const current = held.get();
      if (!current) return gap.get();
      const { x, y } = pointer.get();
      const { source } = current;
      const { list } = zones.get();
      let target: Spot | null = segmentAt(x, y);
      if (target === null) {
        // A segment aims as an item does: at groups only.
        const from = typeof source === 'number' ? source : geometry.get().count;
        const next = aim(
          slotAt(Math.max(list.y - 1, Math.min(y, list.y + list.height))),
          from,
          gap.get(),
          geometry.get(),
        );
        gap.set(next.gap);
        if (next.into >= 0 && contains(list, x, y)) target = next.into;
      } else if (typeof source === 'number') gap.set(source);
      if (target === source) target = null;
      if (target !== current.target) {
        held.set({ source, target });
        scheduleOnRN(aimed, { source, target });
      }
      return gap.get();
    };

    const follow = (sourceAt: (x: number, y: number) => Spot | null): LegacyPanGesture =>
      Gesture.Pan()
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onTouchesDown(() => {
          'worklet';
          scheduleOnRN(measure);
        })
        .onStart(({ absoluteX: x, absoluteY: y }) => {
          'worklet';
          const source = geometry.get().enabled ? sourceAt(x, y) : null;
          if (source === null) return;
          pointer.set({ x, y });
          held.set({ source, target: null });
          gap.set(typeof source === 'number' ? source : -1);
          liftedIndex.set(gap.get());
          scheduleOnRN(lifted, { source, target: null });
        })
        .onChange(({ absoluteX: x, absoluteY: y }) => {
          'worklet';
          pointer.set({ x, y });
          track();
        });

    const finish = (completed: boolean): void => {
      'worklet';
      const ended = held.get();
      if (!ended) return;
      held.set(null);
      liftedIndex.set(-1);
      scheduleOnRN(released, completed ? ended : null);
    };

    const rowGesture = follow((_, y) => {
      'worklet';
      const position = Math.floor(slotAt(y));
      return position >= 0 && position < geometry.get().count ? position : null;
    });
    const breadcrumbGesture = follow((x, y) => {
      'worklet';
      const id = segmentAt(x, y);
      return id === rootId ? null : id;
    });
    // The list takes onEnd for itself, and leaves these.
    for (const gesture of [rowGesture, breadcrumbGesture]) {
      gesture
        .onTouchesUp(() => {
          'worklet';
          finish(true);
        })
        .onTouchesCancelled(() => {
          'worklet';
          finish(false);
        });
    }
    return { breadcrumbGesture, list: { panGesture: rowGesture, liftedIndex, resolveIndex: track } };
  }, [zones, measure, scrollOffset, geometry, held, gap, pointer, liftedIndex, rootId, lifted, aimed, released]);

  return { drag, pointer, ...gestures };
}
