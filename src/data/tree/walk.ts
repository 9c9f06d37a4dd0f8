import type { ItemImage, NodeType, TreeNode } from '@/core/records';

import { toImage, toNode, type NodeDocument } from '../schema/documents';
import { IN_LIST } from '../sqlite/connection';
import { DOCUMENTS_PER_STEP } from '../sqlite/pendingWrites';
import type { Store } from '../store';

export interface TreeEntry {
  node: TreeNode;
  /** 1 for a direct child. */
  depth: number;
  images: ItemImage[];
}

async function* childPages(store: Store, groupId: string, type: NodeType): AsyncGenerator<NodeDocument[]> {
  let after = { sortKey: Number.MIN_SAFE_INTEGER, id: '' };
  for (;;) {
    const page = await store
      .table('nodes')
      .select(`WHERE parentId = ? AND type = ? AND (sortKey, id) > (? ->> '$', ?) ORDER BY sortKey, id LIMIT ?`, [
        groupId,
        type,
        JSON.stringify(after.sortKey),
        after.id,
        DOCUMENTS_PER_STEP,
      ]);
    yield page;
    if (page.length < DOCUMENTS_PER_STEP) return;
    after = page[page.length - 1];
  }
}

async function imagesByItem(store: Store, items: NodeDocument[]): Promise<Map<string, ItemImage[]>> {
  const byItem = new Map(items.filter((item) => item.thumbFile).map((item) => [item.id, [] as ItemImage[]]));
  if (byItem.size === 0) return byItem;
  const ids = JSON.stringify([...byItem.keys()]);
  for (const image of await store.table('images').select(`WHERE itemId ${IN_LIST} ORDER BY itemId, "order"`, [ids])) {
    byItem.get(image.itemId)?.push(toImage(image));
  }
  return byItem;
}

async function* children(store: Store, group: NodeDocument): AsyncGenerator<[NodeDocument, ItemImage[]]> {
  const counts = { group: group.groupCount, item: group.itemCount };
  for (const type of ['group', 'item'] as const) {
    if (counts[type] === 0) continue;
    for await (const page of childPages(store, group.id, type)) {
      const images = await imagesByItem(store, page);
      for (const child of page) yield [child, images.get(child.id) ?? []];
    }
  }
}

/** All that a group holds, a page at a time: parents first, groups before items, each in the user's order. */
export async function* walk(store: Store, group: NodeDocument): AsyncGenerator<TreeEntry> {
  // Not by recursion, which would hand each entry up through every level above it.
  const levels = [children(store, group)];
  while (levels.length > 0) {
    const step = await levels[levels.length - 1].next();
    if (step.done) {
      levels.pop();
      continue;
    }
    const [child, images] = step.value;
    yield { node: toNode(child), depth: levels.length, images };
    if (child.type === 'group') levels.push(children(store, child));
  }
}
