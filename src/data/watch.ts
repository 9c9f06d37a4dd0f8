import { deepEqual } from 'rxdb/plugins/core';
import { distinctUntilChanged, filter, last, startWith, switchMap, takeUntil, type Observable } from 'rxjs';

import type { CollectionName } from './schema/collections';
import type { Store } from './store';

/** Ends a stream quietly when the store closes, even in the middle of a read. */
export function whileOpen<T>(store: Store, source: Observable<T>): Observable<T> {
  return source.pipe(takeUntil(store.changes$.pipe(last(null, null))));
}

/** For what one RxDB query cannot say: reads now and after each commit to these collections, and emits what differs. */
export function watch<T>(store: Store, collections: CollectionName[], read: () => Promise<T>): Observable<T> {
  return whileOpen(
    store,
    store.changes$.pipe(
      filter((commit) => collections.some((name) => commit[name])),
      startWith(null),
      switchMap(read),
      distinctUntilChanged(deepEqual),
    ),
  );
}
