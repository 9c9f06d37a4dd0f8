import { useCallback, useEffect, useMemo, useState } from 'react';
import { BehaviorSubject, combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import type { TreeNode } from '@/core/records';
import { watchChildren } from '@/data/queries';
import type { Store } from '@/data/store';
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

interface Pages {
  first: number;
  last: number;
}

interface Rows {
  groupId: string;
  start: number;
  nodes: TreeNode[];
}

function watchRows(store: Store, groupId: string, groupCount: number, pages: Pages): Observable<Rows> {
  const [start, end] = [pages.first * PAGE, (pages.last + 1) * PAGE];
  const firstItem = Math.min(Math.max(groupCount, start), end);
  const watch = (type: TreeNode['type'], offset: number, limit: number) =>
    limit > 0 ? watchChildren(store, groupId, type, { offset, limit }) : of([]);
  return combineLatest([
    watch('group', start, firstItem - start),
    watch('item', Math.max(0, firstItem - groupCount), end - firstItem),
  ]).pipe(map((both) => ({ groupId, start, nodes: both.flat() })));
}

/** A live window on a group's children, which reads only the rows near the screen. */
export function useChildren(groupId: string, groupCount: number, startAt: number = 0): Children {
  const store = useStore();
  // Not React's state, because there is nothing new to draw until the rows have come.
  const [pages$] = useState(() => new BehaviorSubject(pagesAround(startAt, startAt + PAGE / 4)));
  const [rows, setRows] = useState<Rows>();

  useEffect(() => {
    const subscription = pages$
      .pipe(switchMap((pages) => watchRows(store, groupId, groupCount, pages)))
      .subscribe({ next: setRows, error: showError });
    return () => subscription.unsubscribe();
  }, [store, groupId, groupCount, pages$]);

  const show = useCallback(
    (first: number, last: number) => {
      const [held, wanted] = [pages$.value, pagesAround(first, last)];
      if (wanted.first < held.first || wanted.last > held.last) pages$.next(wanted);
    },
    [pages$],
  );

  return useMemo(() => {
    const current = rows?.groupId === groupId ? rows : undefined;
    return { loaded: !!current, at: (position) => current?.nodes[position - current.start], show };
  }, [rows, groupId, show]);
}

function pagesAround(first: number, last: number): Pages {
  return { first: Math.max(0, Math.floor((first - PAGE / 2) / PAGE)), last: Math.floor((last + PAGE / 2) / PAGE) };
}
