import type { SqlDriver, SqlValue } from '@/core/ports/sql';
import { createSerial } from '@/core/serial';
import { explainStorageError } from '@/core/storageErrors';

export type Statement = [sql: string, params?: SqlValue[]];
export type Reader = Pick<Connection, 'all' | 'column'>;

/** Matches any value of a list that is passed as one JSON parameter, since each call is a trip to another thread. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * The records of a list that is passed as one JSON parameter: each as text in `value`, and parsed in `fields`. The
 * OFFSET keeps SQLite from flattening this subquery, after which it would parse a record again for each field.
 */
export const RECORDS = '(SELECT value, jsonb(value) AS fields FROM json_each(?) LIMIT -1 OFFSET 0)';

/** Takes turns on the one connection, so that a read never lands inside another caller's transaction. */
export class Connection {
  private readonly queue = createSerial();
  private closed = false;

  constructor(private readonly driver: SqlDriver) {}

  exec(script: string): Promise<void> {
    return this.inTurn(() => this.driver.exec(script));
  }

  all<Row extends SqlValue[]>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.inTurn(() => this.driver.all(sql, params)) as Promise<Row[]>;
  }

  async column<Value extends SqlValue>(sql: string, params?: SqlValue[]): Promise<Value[]> {
    return (await this.all<[Value]>(sql, params)).map(([value]) => value);
  }

  /**
   * Runs all the statements or none. `announce` runs after the commit, before anyone else can read. Each statement is
   * asked for while SQLite's thread works on the one before, so whatever makes them must not use this connection.
   */
  commit(statements: Iterable<Statement> | AsyncIterable<Statement>, announce?: () => void): Promise<void> {
    return this.inTurn(async () => {
      let running: Promise<void> | undefined;
      try {
        for await (const [sql, params = []] of statements) {
          await (running ?? this.driver.run('BEGIN IMMEDIATE', []));
          running = this.driver.run(sql, params);
          // It may fail before the loop is back to await it.
          running.catch(() => undefined);
        }
        if (!running) return;
        await running;
        await this.driver.run('COMMIT', []);
      } catch (error) {
        await running?.catch(() => undefined);
        // After a full disk SQLite has rolled back already, and refuses to do so again.
        await this.driver.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
      announce?.();
    });
  }

  close(): Promise<void> {
    return this.queue(async () => {
      if (this.closed) return;
      this.closed = true;
      await this.driver.close();
    });
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    return this.queue(async () => {
      if (this.closed) throw new Error('The database is closed');
      try {
        return await job();
      } catch (error) {
        throw explainStorageError(error);
      }
    });
  }
}
