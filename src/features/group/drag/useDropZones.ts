import { useMemo, useRef, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where the list and the breadcrumb's segments are in the window. */
interface Zones {
  list: Box;
  segments: (Box & { id: string })[];
}

export function contains(box: Box, x: number, y: number): boolean {
  'worklet';
  return x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
}

const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

function boxOf(view: ViewInstance | null): Promise<Box> {
  return new Promise((resolve) => {
    if (view) view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    else resolve(NOWHERE);
  });
}

export interface DropZones {
  zones: SharedValue<Zones>;
  listRef: RefObject<ViewInstance | null>;
  onSegment: (groupId: string, view: ViewInstance | null) => void;
  /** Call as a finger comes down: the breadcrumb may have scrolled since the last time. */
  measure: () => void;
}

export function useDropZones(rootId: string): DropZones {
  const zones = useSharedValue<Zones>({ list: NOWHERE, segments: [] });
  const listRef = useRef<ViewInstance>(null);
  const views = useRef(new Map<string, ViewInstance>());
  return useMemo(() => {
    const measureAll = async (): Promise<void> => {
      const segments = await Promise.all(
        [...views.current].map(async ([id, view]) => ({ id, ...(await boxOf(view)) })),
      );
      // Home comes first, because segments that have scrolled out of view lie under it.
      segments.sort((a, b) => Number(b.id === rootId) - Number(a.id === rootId));
      zones.set({ segments, list: await boxOf(listRef.current) });
    };
    return {
      zones,
      listRef,
      measure: () => void measureAll(),
      onSegment(groupId, view) {
        if (view) views.current.set(groupId, view);
        else views.current.delete(groupId);
      },
    };
  }, [zones, rootId]);
}
