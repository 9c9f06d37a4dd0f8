import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { summarize } from '@/features/nodes/summaries';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, TARGET } from '@/ui/theme';
import { Thumbnail } from '@/ui/Thumbnail';
import { Touchable } from '@/ui/Touchable';
import type { CellProps } from './cell';
import { cellTarget, MoreButton, SelectionMark } from './CellParts';

export const TILE_PADDING = 4;

export const NodeTile = memo(function NodeTile({ width, ...cell }: CellProps & { width: number }): ReactElement {
  const styles = useStyles();
  const { node, position, selected, highlighted, onMore } = cell;
  const isGroup = node.type === 'group';
  return (
    <View style={[styles.tile, { width }, selected && styles.selected, highlighted && styles.highlighted]}>
      <Touchable
        {...cellTarget(cell)}
        feedback="fade"
        onLongPress={selected === undefined ? () => onMore(node, position) : undefined}
        style={styles.main}
      >
        <Thumbnail node={node} size={width - 2 * TILE_PADDING} />
        <View style={styles.caption}>
          <Text
            testID="node-name"
            variant="caption"
            numberOfLines={isGroup ? 1 : 2}
            style={isGroup && styles.groupName}
          >
            {node.name}
          </Text>
          {isGroup && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {summarize(node)}
            </Text>
          )}
        </View>
        {selected !== undefined && (
          <View style={styles.corner}>
            <SelectionMark selected={selected} />
          </View>
        )}
      </Touchable>
      {selected === undefined && (
        <View style={styles.corner}>
          <MoreButton {...cell} />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tile: { borderRadius: radius.md, userSelect: 'none' },
  selected: { backgroundColor: colors.accentSoft },
  highlighted: { backgroundColor: colors.highlight },
  main: { flex: 1, padding: TILE_PADDING, borderRadius: radius.md, outlineOffset: -2 },
  caption: { flex: 1, justifyContent: 'center', paddingLeft: space.xs, paddingRight: TARGET - space.md },
  groupName: { fontWeight: '600' },
  corner: { position: 'absolute', right: -space.xs, bottom: TILE_PADDING },
}));
