import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import type { TreeNode } from '@/core/records';
import { Child } from '@/features/nodes/Child';
import { useRowHeight } from '@/features/nodes/NodeLabel';
import type { Children } from '@/features/nodes/useChildren';
import { useNodeActions } from '@/features/nodes/useNodeActions';
import { attempt, showError } from '@/ui/feedback';
import { useStableCallback } from '@/ui/useStableCallback';
import { positionBefore } from '../drag/aim';
import type { Dragging } from '../drag/useDrag';
import type { CellState } from './cell';
import { NodeRow } from './NodeRow';
import { SwipeActions } from './SwipeActions';
import { useLines, type Reveal } from './useLines';
import { useSwipe } from './useSwipe';

/** The ghost under the finger stands for the lifted row. */
const HIDE_LIFTED = { opacity: 0, transform: [] };

interface Props {
  count: number;
  nodes: Children;
  reveal: Reveal | null;
  cellState: CellState;
  selecting: boolean;
  dragging: Dragging;
  scrollOffset: SharedValue<number>;
  /** Resolves to false when the drop was no reorder after all. */
  onReorder: (to: number, from: number) => Promise<boolean>;
}

export function NodeList({
  count,
  nodes,
  reveal,
  cellState,
  selecting,
  dragging,
  scrollOffset,
  onReorder,
}: Props): ReactElement {
  const actions = useNodeActions();
  const height = useRowHeight();
  const lines = useLines({ count, columns: 1, height, children: nodes, reveal });
  const swipe = useSwipe(height, scrollOffset, !selecting);
  // The offset outlives this list, which the grid or the empty state may replace for a while.
  useEffect(() => () => scrollOffset.set(0), [scrollOffset]);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  // The list expects the new order at once, so it is shown from here until the saved one arrives.
  const [unsaved, setUnsaved] = useState<{ from: number; to: number; over: unknown } | null>(null);
  const shown = useSyncExternalStore(nodes.subscribe, () =>
    unsaved && unsaved.over === nodes.current() ? unsaved : null,
  );
  const reorder = ({ from, to }: { from: number; to: number }): void => {
    setUnsaved({ from, to, over: nodes.current() });
    onReorder(to, from)
      .catch(showError)
      .then((saved) => saved || setUnsaved(null), showError);
  };

  const pressOrClose = useStableCallback((node: TreeNode) =>
    swipe.position >= 0 ? swipe.close() : cellState(node, 0).onPress(node),
  );
  const afterSwipe = (work: () => Promise<unknown>) => (): void => {
    swipe.close();
    attempt(work);
  };

  const drawRow = (node: TreeNode | undefined, index: number): ReactElement => {
    if (!node) return <View style={{ height }} />;
    const swipeActions = index === swipe.position && (
      <SwipeActions
        revealed={swipe.revealed}
        onRename={afterSwipe(() => actions.rename(node))}
        onDelete={afterSwipe(() => actions.remove([node.id]))}
      />
    );
    return (
      <NodeRow
        key={node.id}
        {...cellState(node, index)}
        onPress={pressOrClose}
        height={height}
        targeted={dragging.drag?.target === index}
        swipeActions={swipeActions}
      />
    );
  };
  const renderRow = ({ index }: { index: number }): ReactElement => (
    <Child of={nodes} at={shown ? positionBefore(index, shown.from, shown.to) : index}>
      {(node) => drawRow(node, index)}
    </Child>
  );

  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.list}>
        <ReorderableList
          {...lines}
          {...dragging.list}
          renderItem={renderRow}
          onReorder={reorder}
          onScroll={onScroll}
          cellAnimations={HIDE_LIFTED}
          animationDuration={120}
          autoscrollSpeedScale={0.6}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
