import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY_MS } from '@/core/tree/trashClock';
import type { Store } from '@/data/store';
import { runUpkeep } from '@/data/upkeep';

import { openTestStore } from '../store';
import { checkInvariants, checkTidy } from './invariants';

export interface Outcome {
  tried: number;
  losses: string[];
}

export const TODAY = Date.parse('2030-01-01T00:00:00Z');
/** Past the grace of a staged photo. */
export const TWO_DAYS = 2 * DAY_MS;

export async function inScratchFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  const folder = mkdtempSync(join(tmpdir(), 'favorites-'));
  try {
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** The machine itself never goes down in these tests, so they need not wait for the disk. */
export async function openWithoutSyncing(options: Parameters<typeof openTestStore>[0]): Promise<Store> {
  const store = await openTestStore(options);
  await store.sql.exec('PRAGMA synchronous = OFF');
  return store;
}

export async function withStore<T>(options: Parameters<typeof openTestStore>[0], work: (store: Store) => Promise<T>) {
  const store = await openWithoutSyncing(options);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** The checks that follow every crash. The store's clock must be two days past it. */
export async function checkRecovery(store: Store) {
  await checkInvariants(store);
  await runUpkeep(store);
  await checkInvariants(store);
  await checkTidy(store);
}

export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 2654435761) >>> 0;
  const fraction = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return { below, chance: (odds: number) => fraction() < odds, pick: <T>(list: T[]): T => list[below(list.length)] };
}
