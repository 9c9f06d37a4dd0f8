import { useMemo } from 'react';
import { combineLatest, map } from 'rxjs';
import type { TreeNode } from '@/core/records';
import { watchNode, watchPath } from '@/data/queries';
import { useStore } from '@/features/app/services';
import { useLive } from '@/ui/useLive';

export interface PlacedGroup {
  group: TreeNode;
  /** From the top level down to the group itself. Empty at Home. */
  path: TreeNode[];
}

/** Undefined while it loads, and null when there is no such group. */
export function useGroup(id: string): PlacedGroup | null | undefined {
  const store = useStore();
  return useLive(
    useMemo(
      () =>
        combineLatest([watchNode(store, id), watchPath(store, id)]).pipe(
          map(([group, path]) => (group?.type === 'group' ? { group, path } : null)),
        ),
      [store, id],
    ),
  );
}
