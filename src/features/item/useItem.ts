import { useMemo } from 'react';
import { combineLatest, map, of, switchMap } from 'rxjs';
import type { ItemImage, TreeNode } from '@/core/records';
import { watchImages, watchNode, watchPath } from '@/data/queries';
import { useStore } from '@/features/app/services';
import { useLive } from '@/ui/useLive';

interface PlacedItem {
  item: TreeNode;
  images: ItemImage[];
  path: TreeNode[];
}

/** Undefined while it loads, and null when there is no such item. */
export function useItem(id: string): PlacedItem | null | undefined {
  const store = useStore();
  return useLive(
    useMemo(
      () =>
        watchNode(store, id).pipe(
          switchMap((item) =>
            item?.type === 'item'
              ? combineLatest([watchImages(store, id), watchPath(store, item.parentId)]).pipe(
                  map(([images, path]) => ({ item, images, path })),
                )
              : of(null),
          ),
        ),
      [store, id],
    ),
  );
}
