import type { StoredPhoto } from '@/core/records';
import { createPacer, stopIfCancelled } from '@/core/task';

import { readCommitSize, weightOf } from '../commitSize';
import { Anchor } from '../schema/documents';
import { DOCUMENTS_PER_STEP } from '../sqlite/pendingWrites';
import { HiddenTree, type Counts, type StagedNode } from '../staging/hiddenTree';
import { findOriginals } from '../staging/origins';
import { publishAddition, publishReplacement, type PublishOptions } from '../staging/publish';
import type { Store } from '../store';
import { reservePhotoIds, tidy, writePhoto, type PhotoBytes } from './photos';
import { finishPurges } from './purge';
import type { Undo } from './undo';

export type { StagedNode };

export type StagingPlan =
  | { mode: 'add'; parentId: string }
  /** The present collection goes to Recently deleted as a group called `replacedName`. */
  | { mode: 'replace'; replacedName: string };

export interface Published {
  undo: Undo;
  added: Counts;
  /** Skipped or merged into, because the collection had them already. */
  present: Counts;
  topIds: string[];
}

interface AddOptions {
  signal?: AbortSignal;
  /** Told how many nodes each commit has taken. */
  onCommit?: (nodes: number) => void;
}

/** An import or a restore under way. Nothing of it shows until `publish` commits. */
export interface Staging {
  addPhoto(photo: PhotoBytes): Promise<StoredPhoto>;
  /**
   * Parents before their children, siblings in order. It commits as often as the size of the job asks for, and at the
   * end, so give it all the nodes in one call. After a failure the staging can only be discarded.
   */
  add(nodes: Iterable<StagedNode> | AsyncIterable<StagedNode>, options?: AddOptions): Promise<void>;
  publish(options?: PublishOptions): Promise<Published>;
  /** Deletes whatever was not published. */
  discard(): Promise<void>;
}

/** Writing a photo's files costs far more than its share of a commit, so with photos small commits lose no time. */
const PHOTO_WEIGHT = 50;
const PHOTO_IDS_PER_COMMIT = 64;

/** The origins that the collection has already. */
export async function findPresent(store: Store, origins: string[]): Promise<Set<string>> {
  return new Set((await findOriginals(store.sql, origins, createPacer())).keys());
}

/** Hands what an ended staging or an earlier run left hidden to `finishPurges`. */
export function dropAbandonedStaging(store: Store): Promise<void> {
  return store.write(async (tx) => {
    tx.isOutOfSight = true;
    for (const holder of await tx.nodes.select('WHERE parentId = ?', [Anchor.staged])) {
      if (!store.inUse.has(holder.id)) tx.nodes.put({ ...holder, parentId: Anchor.purging });
    }
  });
}

export async function beginStaging(store: Store, plan: StagingPlan): Promise<Staging> {
  const hidden = new HiddenTree(store, plan.mode === 'add' ? plan.parentId : Anchor.live, plan.mode === 'add');
  const reserved: string[] = [];
  const unclaimed = new Set<string>();
  let open = true;

  function checkOpen(): void {
    if (!open) throw new Error('This staging has failed or ended');
  }

  function release(ids: Iterable<string>): void {
    for (const id of ids) store.inUse.delete(id);
  }

  async function commit(batch: StagedNode[], { signal, onCommit }: AddOptions): Promise<void> {
    checkOpen();
    stopIfCancelled(signal);
    await store.write((tx, tree) => hidden.add(tx, tree, batch), signal);
    const photoIds = batch.flatMap((node) => node.photos ?? []).map((photo) => photo.id);
    release(photoIds);
    for (const id of photoIds) unclaimed.delete(id);
    onCommit?.(batch.length);
  }

  async function end(): Promise<void> {
    open = false;
    release([...unclaimed, ...hidden.holders.values()]);
    await dropAbandonedStaging(store);
    await finishPurges(store);
  }

  return {
    async addPhoto(photo) {
      checkOpen();
      if (reserved.length === 0) {
        for (const id of await reservePhotoIds(store, PHOTO_IDS_PER_COMMIT, null)) {
          reserved.push(id);
          unclaimed.add(id);
        }
      }
      return writePhoto(store, reserved.pop() as string, photo);
    },

    async add(nodes, options = {}) {
      const pace = createPacer();
      const batch: StagedNode[] = [];
      try {
        let room = await readCommitSize(store.sql);
        for await (const node of nodes) {
          batch.push(node);
          room -= weightOf(node.fullText ?? '') + (node.photos?.length ?? 0) * PHOTO_WEIGHT;
          if (batch.length % DOCUMENTS_PER_STEP === 0) await pace();
          if (room > 0) continue;
          await commit(batch.splice(0), options);
          room = await readCommitSize(store.sql);
        }
        if (batch.length > 0) await commit(batch, options);
      } catch (error) {
        open = false;
        throw error;
      }
    },

    async publish(options = {}) {
      checkOpen();
      open = false;
      const publication = await (plan.mode === 'add'
        ? publishAddition(store, hidden, options)
        : publishReplacement(store, hidden, plan.replacedName, options));
      await tidy(end());
      return { ...publication, added: hidden.added, present: hidden.present };
    },

    discard: () => tidy(end()),
  };
}
