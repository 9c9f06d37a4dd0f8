import { useCallback, useEffect, useMemo, useState } from 'react';
import { combineLatest, of } from 'rxjs';
import type { TreeNode } from '@/core/records';
import { watchChildren } from '@/data/queries';
import { useStore } from '@/features/app/services';
import { showError } from '@/ui/feedback';

const PAGE = 40;

export interface Children {
  /** False until the first rows have come. */
  loaded: boolean;
  /** Subgroups first, then items. Undefined outside the part of the group that is loaded. */
  at: (position: number) => TreeNode | undefined;
  /** Says which positions are on screen, so that they and their neighbours get loaded. */
  show: (first: number, last: number) => void;
}

/** A live window on a group's children, whose cost does not depend on the size of the group. */
export function useChildren(groupId: string, groupCount: number, startAt: number = 0): Children {
  const store = useStore();
  const [pages, setPages] = useState(() => pagesAround(startAt, startAt + PAGE / 4));
  const [rows, setRows] = useState<{ groupId: string; start: number; nodes: TreeNode[] }>();
  const [start, end] = [pages.first * PAGE, (pages.last + 1) * PAGE];
  const firstItem = Math.min(Math.max(groupCount, start), end);
  const itemOffset = Math.max(0, firstItem - groupCount);

  useEffect(() => {
    const watch = (type: TreeNode['type'], offset: number, limit: number) =>
      limit > 0 ? watchChildren(store, groupId, type, { offset, limit }) : of([]);
    const subscription = combineLatest([
      watch('group', start, firstItem - start),
      watch('item', itemOffset, end - firstItem),
    ]).subscribe({ next: (both) => setRows({ groupId, start, nodes: both.flat() }), error: showError });
    return () => subscription.unsubscribe();
  }, [store, groupId, start, end, firstItem, itemOffset]);

  const show = useCallback((first: number, last: number) => {
    const wanted = pagesAround(first, last);
    setPages((held) => (held.first <= wanted.first && wanted.last <= held.last ? held : wanted));
  }, []);

  return useMemo(() => {
    const current = rows?.groupId === groupId ? rows : undefined;
    return { loaded: !!current, at: (position) => current?.nodes[position - current.start], show };
  }, [rows, groupId, show]);
}

function pagesAround(first: number, last: number): { first: number; last: number } {
  return { first: Math.max(0, Math.floor((first - PAGE / 2) / PAGE)), last: Math.floor((last + PAGE / 2) / PAGE) };
}
