import {
  categorizeBulkWriteRows,
  getQueryMatcher,
  getSortComparator,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type RxStorageWriteError,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';

import type { SqlValue } from '@/core/ports/sql';
import type { Serial } from '@/core/serial';

import { IN_LIST, type Connection, type Statement } from './connection';
import { Table } from './table';
import { translateQuery } from './translateQuery';

type Events<Doc> = EventBulk<RxStorageChangeEvent<RxDocumentData<Doc>>, RxStorageDefaultCheckpoint>;

export type Statements = Iterable<Statement> | AsyncIterable<Statement>;

/** Writes that are ready to commit, alone or with those of other collections. */
export interface WritePlan {
  statements: Statements;
  announce: () => void;
}

/** One RxDB collection in one SQLite table. */
export class SqliteStorageInstance<Doc> implements RxStorageInstance<Doc, object, object, RxStorageDefaultCheckpoint> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Doc>>;
  readonly options = {};
  readonly internals = {};
  readonly table: Table;
  private readonly changes = new Subject<Events<Doc>>();

  constructor(
    params: RxStorageInstanceCreationParams<Doc, object>,
    private readonly sql: Connection,
    private readonly writers: Serial,
  ) {
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.table = new Table(params.collectionName, params.schema as RxJsonSchema<Record<string, unknown>>);
  }

  bulkWrite(rows: BulkWriteRow<Doc>[], context: string): Promise<RxStorageBulkWriteResponse<Doc>> {
    return this.writers(async () => {
      const ids = rows.map(({ document }) => this.idOf(document));
      const { statements, announce, errors } = this.plan(rows, await this.findDocumentsById(ids, true), context);
      await this.sql.commit(statements, announce);
      return { error: errors };
    });
  }

  /** Checks writes against the stored documents. A deleted document leaves a tombstone unless `erase` is set. */
  plan(
    rows: BulkWriteRow<Doc>[],
    stored: RxDocumentData<Doc>[],
    context: string,
    { erase = false } = {},
  ): WritePlan & { errors: RxStorageWriteError<Doc>[] } {
    const storedById = new Map(stored.map((document) => [this.idOf(document), document]));
    const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } = categorizeBulkWriteRows<Doc>(
      this,
      this.table.primaryKey as StringKeys<Doc>,
      storedById,
      rows,
      context,
    );
    const inserted = bulkInsertDocs.map((row) => row.document);
    const updated = bulkUpdateDocs.map((row) => row.document);
    const kept = updated.filter((document) => !(erase && document._deleted));
    const before = kept.flatMap((document) => storedById.get(this.idOf(document)) ?? []);
    const erased = updated.filter((document) => erase && document._deleted).map((document) => this.idOf(document));

    const statements: Statement[] = [];
    if (inserted.length > 0) statements.push(this.table.insert(inserted));
    if (kept.length > 0) statements.push(this.table.update(before, kept));
    if (erased.length > 0) statements.push(this.table.erase(erased));

    const announce = (): void => {
      if (!newestRow || eventBulk.events.length === 0) return;
      const checkpoint = { id: this.idOf(newestRow.document), lwt: newestRow.document._meta.lwt };
      this.changes.next({ ...eventBulk, checkpoint });
    };
    return { statements, announce, errors };
  }

  /** The documents that an SQL clause picks, for what Mango cannot say. */
  async select(clause: string, params: SqlValue[] = []): Promise<RxDocumentData<Doc>[]> {
    const rows = await this.sql.column<string>(`SELECT data FROM "${this.table.name}" ${clause}`, params);
    return rows.map((json) => JSON.parse(json) as RxDocumentData<Doc>);
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const documents = await this.select(`WHERE "${this.table.primaryKey}" ${IN_LIST}`, [JSON.stringify(ids)]);
    return withDeleted ? documents : documents.filter((document) => !document._deleted);
  }

  async query({ query }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const { where, params, exact, orderBy } = translateQuery(this.table, query);
    const { skip, limit } = query;
    if (exact && orderBy) {
      const clause = `WHERE ${where} ORDER BY ${orderBy} LIMIT ? OFFSET ?`;
      return { documents: await this.select(clause, [...params, limit ?? -1, skip]) };
    }
    const documents = (await this.select(`WHERE ${where}`, params))
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: documents.slice(skip, skip + (limit ?? Infinity)) };
  }

  async count(prepared: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    const { where, params, exact } = translateQuery(this.table, prepared.query);
    if (!exact) return { count: (await this.query(prepared)).documents.length, mode: 'slow' };
    const [count] = await this.sql.column<number>(`SELECT count(*) FROM "${this.table.name}" WHERE ${where}`, params);
    return { count, mode: 'fast' };
  }

  getAttachmentData(): Promise<Blob> {
    return Promise.reject(new Error('This storage keeps no attachments'));
  }

  changeStream(): Observable<Events<Doc>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    const sql = `DELETE FROM "${this.table.name}" WHERE _deleted AND data ->> '$._meta.lwt' < ?`;
    await this.writers(() => this.sql.commit([[sql, [Date.now() - minimumDeletedTime]]]));
    return true;
  }

  async close(): Promise<void> {
    this.changes.complete();
  }

  async remove(): Promise<void> {
    await this.writers(() => this.sql.exec(`DROP TABLE "${this.table.name}"`));
    await this.close();
  }

  private idOf(document: Doc): string {
    return (document as Record<string, string>)[this.table.primaryKey];
  }
}
