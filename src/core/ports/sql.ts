export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. The caller makes one call at a time, and the driver may keep statements prepared. */
export interface SqlDriver {
  /** Runs a script of statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement that returns no rows. */
  run(statement: string, params: SqlValue[]): Promise<void>;
  /** Each row is a list of its columns. */
  all(statement: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Another browser tab holds the database. */
export class DatabaseBusy extends Error {
  override name = 'DatabaseBusy';
}
