import { DatabaseSync } from 'node:sqlite';

import type { SqlDriver, SqlValue } from '@/core/ports/sql';

const BUSY_MS = 8;

/** The SqlDriver for tests and benchmarks: Node's own SQLite, in memory unless a path is given. */
export function nodeSqlite(path = ':memory:'): SqlDriver {
  // Node's defensive mode, which expo-sqlite does not use, would keep `salvage` from reading a damaged file.
  const database = new DatabaseSync(path, { defensive: false });
  const prepared = new Map();
  let busy = 0;

  // In the app SQLite has a thread of its own. Here it shares ours, so it gives way after a while.
  async function timed<T>(work: () => T): Promise<T> {
    const start = performance.now();
    const result = work();
    busy += performance.now() - start;
    if (busy > BUSY_MS) {
      busy = 0;
      await new Promise(setImmediate);
    }
    return result;
  }

  function statement(sql: string) {
    if (!prepared.has(sql)) {
      prepared.set(sql, database.prepare(sql));
      prepared.get(sql).setReturnArrays(true);
    }
    return prepared.get(sql);
  }

  // Jest runs tests in another realm, whose Array and Uint8Array are not those that Node's SQLite returns.
  const local = (value: SqlValue) => (ArrayBuffer.isView(value) ? new Uint8Array(value.buffer) : value);

  return {
    exec: (script) => timed(() => database.exec(script)),
    run: (sql, params) => timed(() => void statement(sql).run(...params)),
    all: (sql, params) =>
      timed(() => Array.from(statement(sql).all(...params), (row: SqlValue[]) => Array.from(row, local))),
    close: async () => database.close(),
  };
}
