import { MAX_IMAGES } from '@/core/limits';
import type { PickedPhoto } from '@/core/ports/imaging';
import type { ItemDraft, StoredPhoto } from '@/core/records';
import { createSerial } from '@/core/serial';
import { differs } from './drafts';

export interface DraftStorage {
  keep(draft: ItemDraft): Promise<unknown>;
  discard(draftId: string): Promise<unknown>;
  storePhoto(picked: PickedPhoto): Promise<StoredPhoto>;
}

export interface DraftState {
  draft: ItemDraft;
  /** How many photos are still being read. */
  incoming: number;
  /** Why the photos that were last chosen are not all in the draft. */
  refusals: unknown[];
  /** Why the draft is not safe from a kill, if it is not. */
  keepFailure: unknown;
  /** True from the moment that saving or discarding starts, and false again if it fails. */
  closing: boolean;
}

/** One open editor: stores the draft as it changes, and ends it exactly once. */
export class DraftSession {
  state: DraftState;
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = createSerial();
  private readonly photoTurn = createSerial();
  private stored: ItemDraft;
  private ended = false;

  constructor(
    private readonly storage: DraftStorage,
    /** The item as it is saved, or a blank one. */
    private readonly saved: ItemDraft,
    draft: ItemDraft,
  ) {
    this.stored = draft;
    this.state = { draft, incoming: 0, refusals: [], keepFailure: null, closing: false };
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get edited(): boolean {
    return this.state.incoming > 0 || differs(this.state.draft, this.saved);
  }

  get room(): number {
    return MAX_IMAGES - this.state.draft.photos.length - this.state.incoming;
  }

  change(patch: Partial<ItemDraft>): void {
    this.set({ draft: { ...this.state.draft, ...patch } });
    void this.flush();
  }

  /** Resolves once the latest draft is stored. Changes made during one write share the next. */
  flush(): Promise<void> {
    return this.inTurn(async () => {
      const { draft } = this.state;
      if (this.ended || draft === this.stored) return;
      await (differs(draft, this.saved) ? this.storage.keep(draft) : this.storage.discard(draft.id));
      this.stored = draft;
      if (this.state.keepFailure) this.set({ keepFailure: null });
    }).catch((keepFailure: unknown) => this.set({ keepFailure }));
  }

  addPhotos(photos: PickedPhoto[]): void {
    this.set({ incoming: this.state.incoming + photos.length, refusals: [] });
    for (const picked of photos) void this.photoTurn(() => this.addPhoto(picked));
  }

  refuse(reason: unknown): void {
    this.set({ refusals: [...this.state.refusals, reason] });
  }

  /**
   * Ends the draft with `work`, after the photos on their way. Resolves to false when it did not run: it is already
   * running, or one of those photos was refused, which the user must see first. If `work` fails, the draft stays.
   */
  async finish(work: (draft: ItemDraft) => Promise<unknown>): Promise<boolean> {
    if (this.state.closing) return false;
    const refused = this.state.refusals.length;
    this.set({ closing: true });
    try {
      await this.photoTurn(async () => undefined);
      if (this.state.refusals.length <= refused) await this.end(work);
      return this.ended;
    } finally {
      this.set({ closing: this.ended });
    }
  }

  discard(): Promise<void> {
    return this.end((draft) => this.storage.discard(draft.id));
  }

  private end(work: (draft: ItemDraft) => Promise<unknown>): Promise<void> {
    return this.inTurn(async () => {
      await work(this.state.draft);
      this.ended = true;
      this.set({ closing: true });
    });
  }

  private async addPhoto(picked: PickedPhoto): Promise<void> {
    if (this.ended) return;
    try {
      const photo = await this.storage.storePhoto(picked);
      this.change({ photos: [...this.state.draft.photos, photo] });
    } catch (error) {
      this.refuse(error);
    }
    this.set({ incoming: this.state.incoming - 1 });
  }

  private set(patch: Partial<DraftState>): void {
    this.state = { ...this.state, ...patch };
    this.listeners.forEach((listener) => listener());
  }
}
