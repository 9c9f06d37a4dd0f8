// After expo-sqlite's NativeStatement and SQLiteModule, on real SQLite. The library's own JavaScript runs on top.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { codedError, DOCUMENTS, isIos, phone } from '../phone';

const { DatabaseSync } = requireOnHost('node:sqlite');

/** Native calls answer from another thread, so never within the same task. */
async function natively(work) {
  await new Promise((resolve) => requireOnHost('node:timers').setImmediate(resolve));
  try {
    return work();
  } catch (error) {
    throw codedError('ERR_INTERNAL_SQLITE_ERROR', `Error code ${error.errcode}: ${error.message}`);
  }
}

/** iOS passes text as a C string, which ends at the first NUL. */
const bound = (value) => (isIos && typeof value === 'string' ? value.split('\0')[0] : value);
/** Blobs come back as bare buffers. */
const returned = (row) =>
  Array.from(row, (value) => (value instanceof Uint8Array ? value.slice().buffer : bound(value)));

class NativeStatement {
  runAsync(_database, primitives, blobs) {
    return natively(() => {
      if (phone.diskFull && /^\s*(INSERT|UPDATE)/i.test(this.source)) {
        throw Object.assign(new Error('database or disk is full'), { errcode: 13 });
      }
      this.rows = Array.from(this.statement.all(...Object.values({ ...primitives, ...blobs }).map(bound)), returned);
      return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
    });
  }

  stepAsync = () => natively(() => this.rows.shift() ?? null);
  getAllAsync = () => natively(() => this.rows.splice(0));
  getColumnNamesAsync = () => natively(() => this.statement.columns().map(({ name }) => name));
  resetAsync = () => natively(() => void (this.rows = []));
  finalizeAsync = () => natively(() => void (this.statement = null));
}

export const openDatabases = new Set<NativeDatabase>();

class NativeDatabase {
  constructor(path) {
    this.path = path;
    this.database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
    openDatabases.add(this);
  }

  initAsync = () => natively(() => undefined);
  execAsync = (source) => natively(() => this.database.exec(source));
  isInTransactionAsync = () => natively(() => this.database.isTransaction);
  closeAsync = () => natively(() => openDatabases.delete(this) && this.database.close());
  prepareAsync = (statement, source) =>
    natively(() => {
      Object.assign(statement, { source, statement: this.database.prepare(source) }).statement.setReturnArrays(true);
    });
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(DOCUMENTS, 'SQLite'),
  ensureDatabasePathExistsAsync: async (path) => void mkdirSync(dirname(path), { recursive: true }),
};
