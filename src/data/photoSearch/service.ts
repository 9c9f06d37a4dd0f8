import { combineLatest, distinctUntilChanged, filter, map, type Observable, Subject, Subscription } from 'rxjs';

import { Cancelled, type UserError } from '@/core/errors';
import type { MatchingEngine } from '@/core/ports/matching';
import type { StoredPhoto } from '@/core/records';
import { createSerial } from '@/core/serial';
import type { TaskOptions } from '@/core/task';

import { adoptIndexVersion, removedImages$, requeueAll, watchIndexCounts } from '../features';
import type { Store } from '../store';
import { Indexer } from './indexer';
import { MatcherSlot, type ModelState } from './matcherSlot';
import { findHits, type PhotoHit, type PhotoSearchOptions } from './search';

export { ModelUnavailable } from './errors';
export type { PhotoHit, PhotoSearchOptions };

export interface IndexStatus {
  pending: number;
  failed: number;
  total: number;
  model: ModelState;
}

export interface PhotoSearch {
  status$: Observable<IndexStatus>;
  /** What went wrong in the background, as sentences for a toast. */
  failures$: Observable<UserError>;
  /** Starts indexing. Loads the model only if a photo is pending. */
  start(): void;
  /** Resolves once nothing more will be written. */
  stop(): Promise<void>;
  /** Indexes every photo again. The old features stay searchable until they are replaced. */
  rebuild(options?: TaskOptions): Promise<void>;
  /** Never rejects: `status$` tells the outcome. */
  retryModel(): Promise<void>;
  /** Loads the model and the vectors ahead of a likely search, such as while the camera is open. */
  warmUp(): void;
  /** The best 50 items, best first, before any threshold. Rejects with ModelUnavailable, or with Cancelled. */
  search(photo: StoredPhoto, options?: PhotoSearchOptions): Promise<PhotoHit[]>;
}

/** Gives up at once, while the job behind it winds down at its next step. */
function untilCancelled<T>(job: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new Cancelled());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    void job.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}

export function createPhotoSearch(
  store: Store,
  engine: MatchingEngine,
  { onError }: { onError(error: unknown): void },
): PhotoSearch {
  const learned = new MatcherSlot(store, engine, 'learned');
  const basic = new MatcherSlot(store, engine, 'basic');
  const inTurn = createSerial();
  const failures$ = new Subject<UserError>();
  const indexer = new Indexer({ store, slot: learned, inTurn, onError, onFailure: (error) => failures$.next(error) });
  let started: Subscription | undefined;
  let adopting: Promise<void> | undefined;

  const retryModel = (): Promise<void> => learned.open().then(() => {}, onError);

  function forget(imageIds: string[]): void {
    inTurn(() => Promise.all([learned.forget(imageIds), basic.forget(imageIds)])).catch(onError);
  }

  return {
    status$: combineLatest([watchIndexCounts(store), learned.state$.pipe(distinctUntilChanged())]).pipe(
      map(([counts, model]) => ({ ...counts, model })),
    ),
    failures$,

    start() {
      if (started) return;
      started = new Subscription();
      started.add(removedImages$(store).subscribe(forget));
      started.add(watchIndexCounts(store).subscribe({ next: () => indexer.wake(), error: onError }));
      started.add(learned.state$.pipe(filter((state) => state === 'ready')).subscribe(() => indexer.wake()));
      adopting = adoptIndexVersion(store, learned.algoVersion).catch(onError);
      indexer.start();
    },

    async stop() {
      started?.unsubscribe();
      started = undefined;
      await Promise.all([adopting, indexer.stop()]);
      await inTurn(() => Promise.all([learned.close(), basic.close()]));
    },

    async rebuild(options) {
      await requeueAll(store, options);
      if (learned.state$.value === 'unavailable') await retryModel();
    },

    retryModel,

    warmUp() {
      // The search that follows reports any failure.
      inTurn(() => learned.openFilled()).catch(() => {});
    },

    search(photo, options = {}) {
      const slot = options.basic ? basic : learned;
      return untilCancelled(
        inTurn(() => findHits(store, slot, photo.file, options)),
        options.signal,
      );
    },
  };
}
