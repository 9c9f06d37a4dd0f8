import type { IndexState } from '@/core/records';

import type { Reader, Statement } from './sqlite/connection';

const ZERO = {
  /** Images in each state, hidden ones included. */
  ...({ pending: 0, ready: 0, failed: 0 } satisfies Record<IndexState, number>),
  photoBytes: 0,
  /** The matcher that `indexState` speaks of. */
  indexVersion: 0,
  /** Grows with each commit that changes what a backup would hold, settings aside. */
  revision: 0,
  nextTextRow: 0,
  trashClock: 0,
  trashClockReadAt: 0,
};

/** Figures that are kept up to date by each commit, so that nothing has to count the collection. */
export type Counters = typeof ZERO;

export async function readCounters(sql: Reader): Promise<Counters> {
  const [json] = await sql.column<string>('SELECT json_group_object(name, value) FROM counters');
  return { ...ZERO, ...(JSON.parse(json) as Partial<Counters>) };
}

export function setCounters(values: Partial<Counters>): Statement {
  return ['REPLACE INTO counters SELECT key, value FROM json_each(?)', [JSON.stringify(values)]];
}

export function addToCounters(amounts: Partial<Counters>): Statement {
  return [
    `INSERT INTO counters SELECT key, value FROM json_each(?) WHERE value != 0
     ON CONFLICT DO UPDATE SET value = value + excluded.value`,
    [JSON.stringify(amounts)],
  ];
}
