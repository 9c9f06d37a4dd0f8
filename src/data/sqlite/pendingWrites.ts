import { createRevision, now, type BulkWriteRow, type RxDocumentData } from 'rxdb/plugins/core';

import { chunks } from '@/core/chunks';
import type { SqlValue } from '@/core/ports/sql';

import type { SqliteStorageInstance, WritePlan } from './storageInstance';

export interface Change<Doc> {
  before: Doc | null;
  after: Doc | null;
}

/** As many documents as a phone handles in a few milliseconds. */
export const DOCUMENTS_PER_STEP = 200;
// Revisions name their writer for replication's sake. This database has only one.
const WRITER = 'a';

/** One collection as a transaction sees it: what it has read, with its own writes laid over that. */
export class PendingWrites<Doc extends { id: string }> {
  private readonly stored = new Map<string, RxDocumentData<Doc> | null>();
  private readonly written = new Map<string, Doc | null>();

  constructor(
    private readonly instance: SqliteStorageInstance<Doc>,
    private readonly pace: () => Promise<void>,
  ) {}

  /** A document that this transaction has read or written. Undefined when it has done neither. */
  peek(id: string): Doc | null | undefined {
    return this.written.has(id) ? this.written.get(id) : this.stored.get(id);
  }

  async get(id: string): Promise<Doc | null> {
    return (await this.getAll([id]))[0] ?? null;
  }

  /** In the order of `ids`, without those that are absent. */
  async getAll(ids: string[]): Promise<Doc[]> {
    const found: Doc[] = [];
    for (const some of chunks(ids, DOCUMENTS_PER_STEP)) {
      const unread = some.filter((id) => this.peek(id) === undefined);
      const documents = unread.length > 0 ? await this.instance.findDocumentsById(unread, false) : [];
      for (const id of unread) this.stored.set(id, null);
      for (const document of documents) this.stored.set(document.id, document);
      found.push(...some.flatMap((id) => this.peek(id) ?? []));
      await this.pace();
    }
    return found;
  }

  /** The clause sees the committed rows. What it picks comes back as this transaction has left it. */
  async select(clause: string, params?: SqlValue[]): Promise<Doc[]> {
    const documents = await this.instance.select(clause, params);
    for (const document of documents) this.stored.set(document.id, document);
    return documents.flatMap(({ id }) => this.peek(id) ?? []);
  }

  /** Replaces a document that was read here, or inserts a new one. */
  put(document: Doc): void {
    this.written.set(document.id, document);
  }

  /** The document must have been read here. */
  remove(id: string): void {
    this.written.set(id, null);
  }

  changes(): Change<Doc>[] {
    return Array.from(this.written, ([id, after]) => ({ before: this.stored.get(id) ?? null, after }));
  }

  async *plans(validate: (document: Doc) => void): AsyncGenerator<WritePlan> {
    const meta = { lwt: now() };
    for (const some of chunks([...this.written.keys()], DOCUMENTS_PER_STEP)) {
      const rows: BulkWriteRow<Doc>[] = [];
      for (const id of some) {
        const after = this.written.get(id);
        const previous = this.stored.get(id) ?? undefined;
        const fields = after ?? previous;
        if (!fields) continue;
        if (after) validate(after);
        const revision = createRevision(WRITER, previous);
        rows.push({
          previous,
          document: { ...fields, _deleted: !after, _rev: revision, _meta: meta, _attachments: {} },
        });
        await this.pace();
      }
      const stored = rows.flatMap((row) => row.previous ?? []);
      yield this.instance.plan(rows, stored, 'transaction', { erase: true });
    }
  }
}
