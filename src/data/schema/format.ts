import { UserError } from '@/core/errors';
import { databaseDamaged } from '@/core/storageErrors';

import type { Connection, Statement } from '../sqlite/connection';

/** SQLite's `user_version`. A change to any table, document or to how text is folded or hashed needs a new one. */
export const FORMAT_VERSION = 1;

/** Part of the commit that makes the root, so a database is either unmarked and empty, or complete. */
export const MARK_FORMAT: Statement = [`PRAGMA user_version = ${FORMAT_VERSION}`];

// None of these writes to the file. Only a rollback journal keeps the whole database in one file at rest.
const CONNECTION_SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = FAST;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -24000`;

/** The tables beside RxDB's collections. docs/data.md describes each. */
const TABLES = `
  PRAGMA page_size = 8192;
  PRAGMA auto_vacuum = INCREMENTAL;
  BEGIN;
  CREATE TABLE IF NOT EXISTS counters (name TEXT PRIMARY KEY, value INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS loose_photos (id TEXT PRIMARY KEY, since INTEGER) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS feature_vectors (id TEXT PRIMARY KEY, imageId TEXT, algoVersion INTEGER, bytes BLOB);
  CREATE TABLE IF NOT EXISTS feature_details (id TEXT PRIMARY KEY, bytes BLOB);
  CREATE TABLE IF NOT EXISTS tag_counts (groupId TEXT, tag TEXT, count INTEGER, PRIMARY KEY (groupId, tag)) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS text_rows
    (id INTEGER PRIMARY KEY, name TEXT, other TEXT, parentId TEXT, nodeId TEXT, linkHash INTEGER);
  CREATE INDEX IF NOT EXISTS text_rows_name ON text_rows (name);
  CREATE INDEX IF NOT EXISTS text_rows_linkHash ON text_rows (linkHash) WHERE linkHash IS NOT NULL;
  CREATE TABLE IF NOT EXISTS text_signatures (id INTEGER PRIMARY KEY, bits BLOB);
  COMMIT`;

const TABLES_IN_ALL = 12;

async function holdsNodes(sql: Connection): Promise<boolean> {
  const tables = await sql.column(`SELECT name FROM sqlite_schema WHERE name = 'nodes'`);
  return tables.length > 0 && (await sql.column('SELECT 1 FROM nodes LIMIT 1')).length > 0;
}

/** Refuses a newer or damaged database before anything is written to it, and lays out a new one. */
export async function prepareDatabase(sql: Connection): Promise<{ isNew: boolean }> {
  const [[version, tables]] = await sql.all<[number, number]>(
    `SELECT user_version, (SELECT count(*) FROM sqlite_schema WHERE type = 'table') FROM pragma_user_version`,
  );
  if (version > FORMAT_VERSION) {
    throw new UserError(
      /* i18n */ {
        id: 'database.newer',
        message: 'This collection was saved by a newer version of the app. Update the app to open it.',
      },
    );
  }
  const isNew = version !== FORMAT_VERSION;
  if (isNew ? await holdsNodes(sql) : tables < TABLES_IN_ALL) throw databaseDamaged();
  await sql.exec(CONNECTION_SETTINGS);
  if (isNew) await sql.exec(TABLES);
  return { isNew };
}
