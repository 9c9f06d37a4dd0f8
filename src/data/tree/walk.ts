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

/** All that a group holds, a page at a time: parents first, groups before items, each in the user's order. */
export async function* walk(store: Store, group: NodeDocument, depth = 1): AsyncGenerator<TreeEntry> {
  if (group.groupCount > 0) {
    for await (const page of childPages(store, group.id, 'group')) {
      for (const child of page) {
        yield { node: toNode(child), depth, images: [] };
        yield* walk(store, child, depth + 1);
      }
    }
  }
  if (group.itemCount > 0) {
    for await (const page of childPages(store, group.id, 'item')) {
      const images = await imagesByItem(store, page);
      for (const item of page) yield { node: toNode(item), depth, images: images.get(item.id) ?? [] };
    }
  }
}
