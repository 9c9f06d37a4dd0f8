import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { Children } from '@/features/nodes/useChildren';
import { useStableCallback } from '@/ui/useStableCallback';
import { LIST_END_SPACE } from './cell';

/** A request to bring a position into view. Each new object is a new request. */
export interface Reveal {
  position: number;
}

interface Options {
  count: number;
  columns: number;
  height: number;
  children: Children;
  reveal: Reveal | null;
}

type LineProps = Pick<
  FlatListProps<undefined>,
  | 'keyExtractor'
  | 'getItemLayout'
  | 'initialScrollIndex'
  | 'initialNumToRender'
  | 'windowSize'
  | 'maxToRenderPerBatch'
  | 'updateCellsBatchingPeriod'
  | 'onViewableItemsChanged'
  | 'contentContainerStyle'
> & { data: undefined[]; ref: RefObject<FlatList<undefined> | null> };

// In a browser a row dragged past the end would lengthen the list, and it would scroll on for ever.
const CONTENT = { paddingBottom: LIST_END_SPACE, overflow: 'hidden' } as const;
const keyExtractor = (_: undefined, line: number): string => String(line);

/** List props for lines of one height, whose nodes are loaded only as they come near the screen. */
export function useLines({ count, columns, height, children, reveal }: Options): LineProps {
  const ref = useRef<FlatList<undefined>>(null);
  const lineCount = Math.ceil(count / columns);
  const lineAbove = ({ position }: Reveal): number =>
    Math.max(0, Math.floor(position / columns) - (columns > 1 ? 1 : 3));
  const [first] = useState({ reveal, line: reveal ? Math.min(lineAbove(reveal), lineCount - 1) : 0 });

  const scrollTo = useStableCallback((request: Reveal) => {
    // Its rows are read while the list scrolls, and not after.
    children.show(request.position, request.position);
    ref.current?.scrollToOffset({ offset: lineAbove(request) * height, animated: false });
  });
  useEffect(() => {
    if (reveal && reveal !== first.reveal) scrollTo(reveal);
  }, [reveal, first, scrollTo]);

  const onViewableItemsChanged = useStableCallback(
    ({ viewableItems }: { viewableItems: { index?: number | null }[] }) => {
      if (viewableItems.length === 0) return;
      children.show((viewableItems[0].index ?? 0) * columns, ((viewableItems.at(-1)?.index ?? 0) + 1) * columns);
    },
  );

  return {
    ref,
    // An empty array of the right length: the list needs only the count.
    data: useMemo(() => new Array<undefined>(lineCount), [lineCount]),
    keyExtractor,
    getItemLayout: (_, index) => ({ index, length: height, offset: height * index }),
    initialScrollIndex: first.line,
    initialNumToRender: Math.ceil(800 / height),
    windowSize: 3,
    // A line at a time, without a pause. The default, ten lines every 50 ms, takes longer than a frame.
    maxToRenderPerBatch: 1,
    updateCellsBatchingPeriod: 0,
    onViewableItemsChanged,
    contentContainerStyle: CONTENT,
  };
}
