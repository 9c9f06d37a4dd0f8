import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { BehaviorSubject, combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import type { TreeNode } from '@/core/records';
import { watchChildren } from '@/data/queries';
import type { Store } from '@/data/store';
import { useStore } from '@/features/app/services';
import { showError } from '@/ui/feedback';

/** Those on screen are loaded, and one to each side. */
const PAGE = 20;

export interface Children {
  /** False until the first rows have come. */
  loaded: boolean;
  /** Subgroups first, then items. Undefined outside the loaded part. To draw a position, use `Child`. */
  at: (position: number) => TreeNode | undefined;
  /** Says which positions are on screen, so that they and their neighbours get loaded. */
  show: (first: number, last: number) => void;
  /** The loaded part. It is another object after each change. */
  current: () => object | undefined;
  subscribe: (onChange: () => void) => () => void;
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
  // Neither is React's state, because drawing the whole list again for each page would cost a frame.
  const [pages$] = useState(() => new BehaviorSubject(pagesAround(startAt, startAt + PAGE / 2)));
  const [rows$] = useState(() => new BehaviorSubject<Rows | undefined>(undefined));

  useEffect(() => {
    const subscription = pages$
      .pipe(switchMap((pages) => watchRows(store, groupId, groupCount, pages)))
      .subscribe({ next: (rows) => rows$.next(rows), error: showError });
    return () => subscription.unsubscribe();
  }, [store, groupId, groupCount, pages$, rows$]);

  const view = useMemo((): Omit<Children, 'loaded'> => {
    const current = (): Rows | undefined => (rows$.value?.groupId === groupId ? rows$.value : undefined);
    return {
      current,
      at(position) {
        const rows = current();
        return rows?.nodes[position - rows.start];
      },
      show(first, last) {
        const [held, wanted] = [pages$.value, pagesAround(first, last)];
        if (wanted.first < held.first || wanted.last > held.last) pages$.next(wanted);
      },
      subscribe(onChange) {
        const subscription = rows$.subscribe(onChange);
        return () => subscription.unsubscribe();
      },
    };
  }, [groupId, pages$, rows$]);

  const loaded = useSyncExternalStore(view.subscribe, () => view.current() !== undefined);
  return useMemo(() => ({ ...view, loaded }), [view, loaded]);
}

function pagesAround(first: number, last: number): Pages {
  return { first: Math.max(0, Math.floor(first / PAGE) - 1), last: Math.floor(last / PAGE) + 1 };
}
