import { Cancelled, UserError } from '@/core/errors';
import type { PhotoFeatures } from '@/core/photo/matcher';
import { type FileMatcher, isUnreadablePhoto } from '@/core/ports/matching';
import type { ItemImage } from '@/core/records';
import type { Serial } from '@/core/serial';

import { beginAttempt, cancelAttempt, markFailed, pendingImages, saveFeatures } from '../features';
import type { Store } from '../store';
import { indexingFailed, ModelUnavailable } from './errors';
import type { MatcherSlot } from './matcherSlot';

/**
 * A photo whose indexing was cut off this often may be what kills the app. Its last attempt waits until the app has run
 * for a while, so that a few quick restarts cannot fail a good photo, and a bad one cannot keep the app from opening.
 */
const SUSPECT_ATTEMPTS = 2;
export const SUSPECT_DELAY_MS = 20_000;
/** After the database refused a write, as on a full disk. */
const RETRY_DELAY_MS = 60_000;
const LOOK_AHEAD = 20;

interface IndexerParts {
  store: Store;
  slot: MatcherSlot;
  /** Shared with searches. The indexer queues one photo at a time, so a search waits for one at most. */
  inTurn: Serial;
  onFailure(failure: UserError): void;
  onError(error: unknown): void;
}

/** Works through the pending photos, newest first. Its whole state is in the database, so it resumes after a kill. */
export class Indexer {
  private isOn = false;
  private running?: Promise<void>;
  private wasWoken = false;
  private maySuspectsRun = false;
  private suspectTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isFailing = false;

  constructor(private readonly parts: IndexerParts) {}

  start(): void {
    this.isOn = true;
    this.suspectTimer = setTimeout(() => {
      this.maySuspectsRun = true;
      this.wake();
    }, SUSPECT_DELAY_MS);
    this.wake();
  }

  /** Resolves once the photo in hand is saved. */
  async stop(): Promise<void> {
    this.isOn = false;
    clearTimeout(this.suspectTimer);
    clearTimeout(this.retryTimer);
    await this.running;
  }

  wake(): void {
    this.wasWoken = true;
    if (this.running || !this.isOn) return;
    clearTimeout(this.retryTimer);
    this.running = this.drain().then(
      () => {
        this.running = undefined;
        if (this.wasWoken) this.wake();
      },
      (error: unknown) => {
        this.running = undefined;
        this.pause(error);
      },
    );
  }

  private async drain(): Promise<void> {
    const { store, slot, inTurn } = this.parts;
    this.wasWoken = false;
    while (this.isOn && slot.state$.value !== 'unavailable') {
      const pending = await pendingImages(store, LOOK_AHEAD);
      const image = pending.find(({ attempts }) => attempts < SUSPECT_ATTEMPTS || this.maySuspectsRun);
      if (!image) return;
      await inTurn(async () => this.index(image, await slot.open()));
      this.isFailing = false;
    }
  }

  private pause(error: unknown): void {
    if (!this.isOn) return;
    // Photos stay pending until the model is back.
    if (error instanceof ModelUnavailable || error instanceof Cancelled) return;
    this.retryTimer = setTimeout(() => this.wake(), RETRY_DELAY_MS);
    if (this.isFailing) return;
    this.isFailing = true;
    this.parts.onError(error);
    if (error instanceof UserError) this.parts.onFailure(error);
  }

  private async index(image: ItemImage & { attempts: number }, matcher: FileMatcher): Promise<void> {
    const { store, slot, onFailure } = this.parts;
    if (!this.isOn) return;
    if (!(await beginAttempt(store, image.id))) {
      if (image.attempts > SUSPECT_ATTEMPTS) onFailure(indexingFailed());
      return;
    }
    const features = await this.describe(image, matcher);
    if (!features) return;
    try {
      if (await saveFeatures(store, image.id, slot.algoVersion, features)) await slot.remember(image.id, features);
    } catch (error) {
      await cancelAttempt(store, image.id);
      throw error;
    }
  }

  /** Null when it failed. Unless the photo is plainly at fault, the attempt stays counted and a new matcher takes over. */
  private async describe(image: ItemImage, matcher: FileMatcher): Promise<PhotoFeatures | null> {
    const { store, slot, onFailure, onError } = this.parts;
    try {
      return await matcher.describe(image.file);
    } catch (error) {
      onError(error);
      if (isUnreadablePhoto(error)) {
        await markFailed(store, image.id);
        onFailure(indexingFailed(error));
      } else {
        await slot.replace().catch(async (unavailable: unknown) => {
          await cancelAttempt(store, image.id);
          throw unavailable;
        });
      }
      return null;
    }
  }
}
