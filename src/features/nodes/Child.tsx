import { useSyncExternalStore, type ReactNode } from 'react';
import type { TreeNode } from '@/core/records';
import type { Children } from './useChildren';

interface Props {
  of: Children;
  at: number;
  /** The node is undefined until its page has loaded. */
  children: (node: TreeNode | undefined) => ReactNode;
}

/** Draws one position of a group, and again when its node changes. A page that loads thus redraws no other row. */
export function Child({ of: nodes, at: position, children: draw }: Props): ReactNode {
  return draw(useSyncExternalStore(nodes.subscribe, () => nodes.at(position)));
}
