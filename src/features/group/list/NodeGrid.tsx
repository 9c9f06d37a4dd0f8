import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Child } from '@/features/nodes/Child';
import type { Children } from '@/features/nodes/useChildren';
import { COLUMN_WIDTH, space, TARGET, useTheme } from '@/ui/theme';
import type { CellState } from './cell';
import { NodeTile, TILE_PADDING } from './NodeTile';
import { useLines, type Reveal } from './useLines';

const SIDE = space.lg - TILE_PADDING;
const NARROWEST_TILE = 118;

interface Props {
  count: number;
  nodes: Children;
  reveal: Reveal | null;
  cellState: CellState;
}

export function NodeGrid({ count, nodes, reveal, cellState }: Props): ReactElement {
  const { textScale } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const room = Math.min(COLUMN_WIDTH, useWindowDimensions().width - left - right) - 2 * SIDE;
  const columns = Math.max(2, Math.floor(room / (NARROWEST_TILE * textScale)));
  const width = Math.floor(room / columns);
  const height = width + Math.ceil(TARGET * textScale);
  const lines = useLines({ count, columns, height, children: nodes, reveal });

  const renderLine = ({ index }: { index: number }): ReactElement => (
    <View style={[styles.line, { height }]}>
      {Array.from({ length: columns }, (_, column) => {
        const position = index * columns + column;
        return (
          <Child key={column} of={nodes} at={position}>
            {(node) => node && <NodeTile key={node.id} width={width} {...cellState(node, position)} />}
          </Child>
        );
      })}
    </View>
  );
  return <FlatList {...lines} renderItem={renderLine} />;
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', paddingHorizontal: SIDE } });
