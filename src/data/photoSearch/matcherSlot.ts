import { BehaviorSubject } from 'rxjs';

import { Cancelled } from '@/core/errors';
import type { PhotoFeatures } from '@/core/photo/matcher';
import { ALGO_VERSIONS, type FileMatcher, type MatcherKind, type MatchingEngine } from '@/core/ports/matching';
import { createPacer } from '@/core/task';

import { readVectors } from '../features';
import type { Store } from '../store';
import { ModelUnavailable } from './errors';

export type ModelState = 'idle' | 'loading' | 'ready' | 'unavailable';

/** Loads one kind of matcher when it is first needed, and keeps its vectors in step with the database. */
export class MatcherSlot {
  readonly state$ = new BehaviorSubject<ModelState>('idle');
  readonly algoVersion: number;
  private loaded?: Promise<FileMatcher>;
  /** The same, once it has passed any test. */
  private opening?: Promise<FileMatcher>;
  /** The matcher, once it holds every saved vector. Indexing alone never reads them. */
  private filled?: FileMatcher;
  private isSuspect = false;

  constructor(
    private readonly store: Store,
    private readonly engine: MatchingEngine,
    private readonly kind: MatcherKind,
  ) {
    this.algoVersion = ALGO_VERSIONS[kind];
  }

  /** Tries again after a failure. */
  open(): Promise<FileMatcher> {
    if (this.opening) return this.opening;
    const opening: Promise<FileMatcher> = this.load().then(
      (matcher) => {
        if (this.opening !== opening) throw new Cancelled();
        this.state$.next('ready');
        return matcher;
      },
      (cause: unknown) => {
        if (this.opening !== opening) throw new Cancelled();
        this.opening = undefined;
        this.state$.next('unavailable');
        throw this.kind === 'learned' ? new ModelUnavailable(cause) : cause;
      },
    );
    this.opening = opening;
    this.state$.next('loading');
    return opening;
  }

  async openFilled(): Promise<FileMatcher> {
    const matcher = await this.open();
    if (this.filled === matcher) return matcher;
    const pace = createPacer();
    for await (const { imageIds, vectors } of readVectors(this.store, this.algoVersion)) {
      await matcher.remember(imageIds, vectors);
      await pace();
    }
    this.filled = matcher;
    return matcher;
  }

  async remember(imageId: string, { vector }: PhotoFeatures): Promise<void> {
    await this.filled?.remember([imageId], vector.slice());
  }

  async forget(imageIds: string[]): Promise<void> {
    await this.filled?.forget(imageIds);
  }

  /** After an error that may have left the matcher broken. Rejects unless a new one loads and passes a test. */
  async replace(): Promise<void> {
    this.isSuspect = true;
    await this.close();
    await this.open();
  }

  async close(): Promise<void> {
    const { loaded } = this;
    this.opening = this.filled = this.loaded = undefined;
    this.state$.next('idle');
    await loaded?.then((matcher) => matcher.close()).catch(() => {});
  }

  private async load(): Promise<FileMatcher> {
    this.loaded = this.engine.open(this.kind);
    const matcher = await this.loaded;
    try {
      if (this.isSuspect) await matcher.selfTest();
    } catch (error) {
      await matcher.close();
      throw error;
    }
    this.isSuspect = false;
    return matcher;
  }
}
