import { createPacer } from '@/core/task';

import { addToCounters } from './counters';
import type { CollectionName, Documents } from './schema/collections';
import { validate } from './schema/validate';
import { updateTextIndex } from './search/textIndex';
import type { Reader, Statement } from './sqlite/connection';
import { PendingWrites } from './sqlite/pendingWrites';
import type { SqliteStorage } from './sqlite/storage';
import type { Statements, WritePlan } from './sqlite/storageInstance';
import { updateTagCounts } from './tagCounts';

/** Which collections a commit changed. */
export type Commit = Record<CollectionName, boolean>;

/** Gathers one action's writes. Nothing reaches the database until the action has returned. */
export class Transaction {
  /** Await this in any loop that can be long. */
  readonly pace: () => Promise<void>;
  readonly nodes: PendingWrites<Documents['nodes']>;
  readonly images: PendingWrites<Documents['images']>;
  readonly features: PendingWrites<Documents['features']>;
  readonly settings: PendingWrites<Documents['settings']>;
  /** Set by an action that touches hidden nodes only, so that it does not count as a change to the collection. */
  isOutOfSight = false;
  private readonly statements: Statement[] = [];

  constructor(
    storage: SqliteStorage,
    /** For reading the committed state. */
    readonly sql: Reader,
    signal?: AbortSignal,
  ) {
    this.pace = createPacer(signal);
    this.nodes = new PendingWrites(storage.instance('nodes'), this.pace);
    this.images = new PendingWrites(storage.instance('images'), this.pace);
    this.features = new PendingWrites(storage.instance('features'), this.pace);
    this.settings = new PendingWrites(storage.instance('settings'), this.pace);
  }

  /** Adds a write to one of the tables beside the collections. */
  run(statement: Statement): void {
    this.statements.push(statement);
  }

  /** Adds all that follows from the documents (the text index, tag counts and counters), and returns what to commit. */
  async finish(announce: (commit: Commit) => void): Promise<AsyncIterable<WritePlan>> {
    const nodeChanges = this.nodes.changes();
    const commit: Commit = {
      nodes: nodeChanges.length > 0,
      images: this.images.changes().length > 0,
      features: this.features.changes().length > 0,
      settings: this.settings.changes().length > 0,
    };
    await updateTagCounts(this, nodeChanges);
    const textRows = await updateTextIndex(this, nodeChanges);
    if (commit.nodes && !this.isOutOfSight) this.run(addToCounters({ revision: 1 }));
    if (commit.images) this.countPhotos();
    return this.plans(textRows, () => announce(commit));
  }

  private async *plans(textRows: Statements, announce: () => void): AsyncGenerator<WritePlan> {
    yield* this.nodes.plans((node) => validate('nodes', node));
    yield* this.images.plans((image) => validate('images', image));
    yield* this.features.plans((feature) => validate('features', feature));
    yield* this.settings.plans((settings) => validate('settings', settings));
    yield { statements: this.statements, announce: () => undefined };
    yield { statements: textRows, announce };
  }

  private countPhotos(): void {
    const amounts = { pending: 0, ready: 0, failed: 0, photoBytes: 0 };
    for (const { before, after } of this.images.changes()) {
      if (before) amounts[before.indexState]--;
      if (after) amounts[after.indexState]++;
      amounts.photoBytes += (after?.bytes ?? 0) - (before?.bytes ?? 0);
    }
    this.run(addToCounters(amounts));
  }
}
