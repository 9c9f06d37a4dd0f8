import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/core/ports/sql';

// A connection that others share could be closed, or left inside a transaction, behind our back.
const OPTIONS = { useNewConnection: true };

/** A file cannot be renamed on web, so each database has a number. A tiny second database holds the current one. */
async function withRegister<T>(work: (register: SQLiteDatabase, current: number) => Promise<T>): Promise<T> {
  const register = await openDatabaseAsync('current.db', OPTIONS);
  try {
    const row = await register.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
    return await work(register, row?.user_version ?? 0);
  } finally {
    await register.closeAsync();
  }
}

export function makeNextCurrent(): Promise<void> {
  return withRegister((register, current) => register.execAsync(`PRAGMA user_version = ${current + 1}`));
}

export async function openSqlite(which: 'current' | 'next'): Promise<SqlDriver> {
  const step = which === 'next' ? 1 : 0;
  const database = await withRegister((_, current) => openDatabaseAsync(`collection-${current + step}.db`, OPTIONS));
  // The app has a fixed set of statements, and preparing one costs a trip to another thread.
  const prepared = new Map<string, SQLiteStatement>();

  async function withStatement<T>(sql: string, work: (statement: SQLiteStatement) => Promise<T>): Promise<T> {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.set(sql, statement);
    try {
      return await work(statement);
    } catch (error) {
      // Resetting a statement that failed reports the failure again, so it is not used a second time.
      prepared.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    run: (sql, params) => withStatement(sql, async (statement) => void (await statement.executeAsync(params))),
    all: (sql, params) =>
      withStatement(sql, async (statement) => {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return result.getAllAsync();
      }),
    // Closing finalizes the prepared statements.
    close: () => database.closeAsync(),
  };
}
