import type { SqlDriver } from '@/core/ports/sql';

export interface Database {
  /** Rejects with `DatabaseBusy` when another tab holds the database. */
  openDatabase(): Promise<SqlDriver>;
  /** Asks the tab that holds the database to let go. Once this resolves, `openDatabase` succeeds. */
  takeOverDatabase(): Promise<void>;
  /** `release` must close the store. Returns a function that stops listening. */
  onDatabaseTakenOver(release: () => Promise<void>): () => void;
  /**
   * Opens a database beside a damaged one for `fill`, which must close it, and makes it current once `fill` has
   * succeeded. A failure or a kill before that changes nothing. The damaged file and its photos are kept.
   */
  replaceDatabase<T>(fill: (sql: SqlDriver) => Promise<T>): Promise<T>;
}
