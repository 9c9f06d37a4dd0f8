import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NodeLabel } from '@/features/nodes/NodeLabel';
import { makeStyles, radius, space, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import type { CellProps } from './cell';
import { cellTarget, MoreButton, SelectionMark } from './CellParts';

interface Props extends CellProps {
  height: number;
  /** A dragged row would go into this group. */
  targeted: boolean;
  swipeActions: ReactNode;
}

export const NodeRow = memo(function NodeRow({ height, targeted, swipeActions, ...cell }: Props): ReactElement {
  const styles = useStyles();
  const { node, selected, highlighted } = cell;
  return (
    <View style={[styles.row, { height }, selected && styles.selected, highlighted && styles.highlighted]}>
      {targeted && <View testID="drop-target" style={styles.target} />}
      <Touchable {...cellTarget(cell)} style={[styles.main, selected === undefined && styles.besideMore]}>
        <NodeLabel node={node} />
        {selected !== undefined && <SelectionMark selected={selected} />}
      </Touchable>
      {selected === undefined && (
        <View style={styles.more}>
          <MoreButton {...cell} />
        </View>
      )}
      <View style={styles.divider} />
      {swipeActions}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { justifyContent: 'center', overflow: 'hidden', userSelect: 'none' },
  selected: { backgroundColor: colors.accentSoft },
  highlighted: { backgroundColor: colors.highlight },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: 6,
    outlineOffset: -2,
  },
  besideMore: { paddingRight: TARGET + 6 },
  more: { position: 'absolute', right: 6 },
  divider: {
    position: 'absolute',
    left: 84,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.line,
  },
  target: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 6,
    right: 6,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
}));
