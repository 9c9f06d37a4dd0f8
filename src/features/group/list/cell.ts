import type { TreeNode } from '@/core/records';

/** What a row and a tile have in common. Every function keeps its identity, so that cells can be memoized. */
export interface CellProps {
  node: TreeNode;
  position: number;
  highlighted: boolean;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
  /** Set after a move made from the menu, which rebuilds the cell that had the focus. */
  takeFocus: boolean;
  onPress: (node: TreeNode) => void;
  onMore: (node: TreeNode, position: number) => void;
}

export type CellState = (node: TreeNode, position: number) => CellProps;

/** Lets the last row scroll clear of the floating buttons. */
export const LIST_END_SPACE = 128;
