import { createRxDatabase, hashStringToNumber, type RxDatabase } from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';

import type { FileStore } from '@/core/ports/files';
import type { SqlDriver } from '@/core/ports/sql';
import { databaseDamaged } from '@/core/storageErrors';

import { COLLECTIONS, type CollectionName, type Collections, type Documents } from './schema/collections';
import { Anchor, SETTINGS_ID } from './schema/documents';
import { MARK_FORMAT, prepareDatabase } from './schema/format';
import { Connection } from './sqlite/connection';
import { SqliteStorage } from './sqlite/storage';
import type { SqliteStorageInstance } from './sqlite/storageInstance';
import { Transaction, type Commit } from './transaction';
import { newNode } from './tree/newNode';
import { TreeEditor } from './tree/treeEditor';

export interface StoreOptions {
  sql: SqlDriver;
  files: FileStore;
  /** Makes a random UUID. */
  newId: () => string;
  /** Milliseconds, as `Date.now` gives them. */
  now?: () => number;
}

export interface Store {
  readonly files: FileStore;
  newId(): string;
  now(): number;
  /** Emits after each commit, and completes when the store closes. */
  readonly changes$: Observable<Commit>;
  close(): Promise<void>;

  // The rest is for src/data alone.
  readonly db: RxDatabase<Collections>;
  readonly sql: Connection;
  table<Name extends CollectionName>(name: Name): SqliteStorageInstance<Documents[Name]>;
  /** Runs an action, alone, and commits all its writes or none. The action must not call `write` itself. */
  write<Result>(action: (tx: Transaction, tree: TreeEditor) => Promise<Result>, signal?: AbortSignal): Promise<Result>;
  /** The ids of staged photos and staged groups that this run still uses. Upkeep leaves them alone. */
  readonly inUse: Set<string>;
}

export function timestamp(store: Store): string {
  return new Date(store.now()).toISOString();
}

let opened = 0;

async function assemble(
  sql: Connection,
  storage: SqliteStorage,
  { files, newId, now = Date.now }: StoreOptions,
): Promise<Store> {
  const db = await createRxDatabase<Collections>({
    // RxDB refuses a name that is open already. The file is chosen by the driver, not by this name.
    name: `collection-${opened++}`,
    storage,
    multiInstance: false,
    // Reading a page again is cheap, and always right.
    eventReduce: false,
    // Hermes has no crypto.subtle. RxDB hashes only its schemas with this.
    hashFunction: async (input) => String(hashStringToNumber(String(input))),
  });
  try {
    await db.addCollections(COLLECTIONS);
  } catch (error) {
    await db.close();
    throw error;
  }

  const changes$ = new Subject<Commit>();
  return {
    files,
    newId,
    now,
    changes$,
    db,
    sql,
    inUse: new Set(),
    table: (name) => storage.instance(name),
    async write(action, signal) {
      let result!: Awaited<ReturnType<typeof action>>;
      await storage.transaction(async () => {
        const tx = new Transaction(storage, sql, signal);
        result = await action(tx, new TreeEditor(tx));
        return tx.finish((commit) => changes$.next(commit));
      });
      return result;
    },
    async close() {
      await storage.idle();
      changes$.complete();
      await db.close();
      await sql.close();
    },
  };
}

function createCollection(store: Store): Promise<void> {
  return store.write(async (tx) => {
    const rootId = store.newId();
    tx.nodes.put(newNode({ id: rootId, type: 'group', parentId: Anchor.live, text: {}, createdAt: timestamp(store) }));
    tx.settings.put({
      id: SETTINGS_ID,
      rootId,
      sensitivity: 'standard',
      language: 'system',
      adConsent: 'unknown',
      lastGroupId: null,
      lastBackupAt: null,
      backupReminderDismissedAt: null,
    });
    tx.run(MARK_FORMAT);
  });
}

async function checkRoot(sql: Connection): Promise<void> {
  const roots = await sql.column(
    `SELECT 1 FROM settings CROSS JOIN nodes
     WHERE CASE WHEN json_valid(settings.data) THEN settings.data ->> '$.rootId' END = nodes.id
     AND nodes.parentId = ? AND json_valid(nodes.data)`,
    [Anchor.live],
  );
  if (roots.length !== 1) throw databaseDamaged();
}

/** Opens the collection, or makes an empty one in a new database. On any failure it closes the driver. */
export async function openStore(options: StoreOptions): Promise<Store> {
  const sql = new Connection(options.sql);
  const storage = new SqliteStorage(sql);
  // RxDB sets itself up while SQLite's thread reads the schema.
  const [preparing, assembling] = [prepareDatabase(sql), assemble(sql, storage, options)];
  try {
    const [{ isNew }, store] = await Promise.all([preparing, assembling]);
    await (isNew ? storage.createTables().then(() => createCollection(store)) : checkRoot(sql));
    return store;
  } catch (error) {
    const store = await assembling.catch(() => null);
    await (store ?? sql).close().catch(() => undefined);
    throw error;
  }
}
