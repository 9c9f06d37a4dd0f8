import {
  INTERNAL_STORAGE_NAME,
  RXDB_VERSION,
  type RxStorage,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { createSerial } from '@/core/serial';

import type { Connection, Statement } from './connection';
import { SqliteStorageInstance, type WritePlan } from './storageInstance';

/** RxDB's notes about itself are made anew at each start, so the file's format does not depend on its version. */
function notesInMemory<Doc>(
  params: RxStorageInstanceCreationParams<Doc, object>,
): Promise<RxStorageInstance<Doc, object, object>> {
  return getRxStorageMemory().createStorageInstance(params);
}

/** An RxStorage over one SQLite connection. Unlike RxDB's own, it can commit to several collections at once. */
export class SqliteStorage implements RxStorage<object, object> {
  readonly name = 'sqlite';
  readonly rxdbVersion = RXDB_VERSION;
  private readonly writers = createSerial();
  private readonly instances = new Map<string, unknown>();

  constructor(private readonly sql: Connection) {}

  /** Touches no file, so that a start does not wait for it. A new database also needs `createTables`. */
  async createStorageInstance<Doc>(
    params: RxStorageInstanceCreationParams<Doc, object>,
  ): Promise<RxStorageInstance<Doc, object, object>> {
    if (params.collectionName === INTERNAL_STORAGE_NAME) return notesInMemory(params);
    const instance = new SqliteStorageInstance(params, this.sql, this.writers);
    this.instances.set(params.collectionName, instance);
    return instance;
  }

  async createTables(): Promise<void> {
    for (const name of this.instances.keys()) await this.sql.exec(this.instance(name).table.createScript());
  }

  instance<Doc>(collectionName: string): SqliteStorageInstance<Doc> {
    return this.instances.get(collectionName) as SqliteStorageInstance<Doc>;
  }

  /**
   * No other write runs while `prepare` does, so what it reads stays true. Its plans commit in one SQLite transaction,
   * and only then do their events go out.
   */
  transaction(prepare: () => Promise<Iterable<WritePlan> | AsyncIterable<WritePlan>>): Promise<void> {
    return this.writers(async () => {
      const plans = await prepare();
      const announcements: (() => void)[] = [];
      async function* statements(): AsyncGenerator<Statement> {
        for await (const plan of plans) {
          announcements.push(plan.announce);
          yield* plan.statements;
        }
      }
      await this.sql.commit(statements(), () => announcements.forEach((announce) => announce()));
    });
  }

  /** Resolves once the writes asked for so far have ended. */
  idle(): Promise<void> {
    return this.writers(() => Promise.resolve());
  }
}
