import type { StoredPhoto, TreeNode } from '../records';

export interface WalkedNode {
  node: TreeNode;
  /** 1 for the direct children of the group that is walked. */
  depth: number;
  images: StoredPhoto[];
}

/** A tree depth first: each group, then everything inside it, in the user's order. */
export type Walk = AsyncIterable<WalkedNode> | Iterable<WalkedNode>;

interface Markup {
  openGroup(entry: WalkedNode): string;
  closeGroup(depth: number): string;
  item(entry: WalkedNode): string;
}

/** Turns a walk into nested markup, piece by piece. */
export async function* nest(walk: Walk, markup: Markup): AsyncGenerator<string> {
  let openGroups = 0;
  for await (const entry of walk) {
    for (; openGroups >= entry.depth; openGroups -= 1) yield markup.closeGroup(openGroups);
    if (entry.node.type === 'item') {
      yield markup.item(entry);
    } else {
      yield markup.openGroup(entry);
      openGroups += 1;
    }
  }
  for (; openGroups > 0; openGroups -= 1) yield markup.closeGroup(openGroups);
}
