import assert from 'node:assert';
import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { nodeSqlite } from '../nodeSqlite';
import { memoryFiles } from '../store';
import { checkRecovery, inScratchFolder, TODAY, TWO_DAYS, withStore, type Outcome } from './harness';
import { assertSame, checkInvariants } from './invariants';
import { fillCollection, SCENARIOS, type Scenario } from './scenarios';
import { snapshot } from './snapshot';

/** A kill ends everything at that write. A full disk fails that one write, and the app carries on. */
type Fault = 'kill' | 'full disk';

interface Disk {
  path: string;
  files: Map<string, Uint8Array>;
}

/** As it lies at this moment, with the journal of an unfinished transaction. */
function copyDisk(from: Disk, path: string): Disk {
  for (const suffix of ['', '-journal']) {
    rmSync(path + suffix, { force: true });
    if (existsSync(from.path + suffix)) copyFileSync(from.path + suffix, path + suffix);
  }
  return { path, files: new Map(from.files) };
}

/** A driver and files that fail at write number `failAt`, counted from `arm()`. */
function sabotage(disk: Disk, fault: Fault, failAt: number) {
  const driver = nodeSqlite(disk.path);
  const files = memoryFiles(disk.files);
  const state = { writes: -Infinity, remains: null as Disk | null };

  function beforeWrite(fullDiskMessage: string, leaveHalf = () => {}) {
    if (state.remains) throw new Error('killed');
    if (state.writes++ !== failAt) return;
    leaveHalf();
    if (fault === 'full disk') throw new Error(fullDiskMessage);
    state.remains = copyDisk(disk, `${disk.path}.killed`);
    throw new Error('killed');
  }

  const options = {
    now: () => TODAY,
    sql: {
      ...driver,
      async run(sql, params) {
        beforeWrite('database or disk is full');
        return driver.run(sql, params);
      },
      async exec(script) {
        if (script !== 'ROLLBACK') beforeWrite('database or disk is full');
        return driver.exec(script);
      },
    },
    files: {
      ...files,
      async write(name, bytes) {
        beforeWrite('ENOSPC', () => disk.files.set(name, bytes.slice(0, bytes.length >> 1)));
        return files.write(name, bytes);
      },
      async remove(name) {
        beforeWrite('ENOSPC');
        return files.remove(name);
      },
    },
  };
  async function arm() {
    // With no cache SQLite writes to the file before the commit, so that a kill leaves a journal to roll back.
    await driver.exec('PRAGMA cache_size = 1');
    state.writes = 0;
  }
  return { options, state, arm };
}

async function tryScenario(
  start: Disk,
  scenario: Scenario,
  long: boolean,
  onLoss: (loss: string) => void,
): Promise<number> {
  const freshDisk = () => copyDisk(start, `${start.path}.trial`);
  const clean = sabotage(freshDisk(), 'kill', Infinity);
  const { before, after, writes } = await withStore(clean.options, async (store) => {
    const prepared = await scenario.prepare?.(store);
    const before = await snapshot(store);
    await clean.arm();
    await scenario.act(store, prepared);
    return { before, after: await snapshot(store), writes: clean.state.writes };
  });
  assert.notEqual(JSON.stringify(before), JSON.stringify(after), 'the scenario changes nothing');

  async function tryPoint(fault: Fault, failAt: number) {
    const disk = freshDisk();
    const { options, state, arm } = sabotage(disk, fault, failAt);
    const expected = await withStore(options, async (store) => {
      const prepared = await scenario.prepare?.(store);
      await arm();
      const error = await scenario.act(store, prepared).then(
        () => null,
        (error) => error,
      );
      // Stricter than "old or new": an action that reported success has happened, and one that failed has not.
      if (fault === 'kill') return error ? before : after;

      assertSame(await snapshot(store), error ? before : after, 'the state in the same run');
      await checkInvariants(store);
      if (error) {
        assert.equal(error.text?.id, 'storage.full', `the message does not name the cause: ${error}`);
        await scenario.act(store, prepared);
      }
      return after;
    });
    assert(state.writes > failAt, 'the fault never happened');

    const { path, files } = state.remains ?? disk;
    await withStore({ path, files: memoryFiles(files), now: () => TODAY + TWO_DAYS }, async (store) => {
      assertSame(await snapshot(store), expected, 'the state after reopening');
      await checkRecovery(store);
      assertSame(await snapshot(store), expected, 'the state after upkeep');
    });
  }

  const points = Array.from({ length: writes }, (_, failAt) => failAt);
  const trials: [Fault, number][] = [
    ...points.map((failAt) => ['kill', failAt]),
    ...points.filter((failAt) => long || failAt % 4 === 0).map((failAt) => ['full disk', failAt]),
  ];
  for (const [fault, failAt] of trials) {
    await tryPoint(fault, failAt).catch((error) => onLoss(`${fault} at write ${failAt}: ${error.message}`));
  }
  return trials.length;
}

/** A kill during the very first start must leave a database that opens. */
async function tryFirstStart(folder: string, onLoss: (loss: string) => void): Promise<number> {
  for (let failAt = 0; ; failAt++) {
    const { options, state } = sabotage({ path: join(folder, `first-${failAt}.db`), files: new Map() }, 'kill', failAt);
    state.writes = 0;
    await withStore(options, async () => {}).catch(() => {});
    if (!state.remains) return failAt;
    await withStore({ path: state.remains.path }, checkRecovery).catch((error) =>
      onLoss(`first start, kill at write ${failAt}: ${error.message}`),
    );
  }
}

/** Fails every database and file write of each scenario in turn, reopens, and checks. */
export function tryCrashPoints({ long }: { long: boolean }): Promise<Outcome> {
  return inScratchFolder(async (folder) => {
    const start: Disk = { path: join(folder, 'start.db'), files: new Map() };
    await withStore({ path: start.path, files: memoryFiles(start.files), now: () => TODAY }, fillCollection);

    const losses: string[] = [];
    let tried = long ? await tryFirstStart(folder, (loss) => losses.push(loss)) : 0;
    for (const [name, scenario] of Object.entries(SCENARIOS)) {
      if (long || !scenario.long)
        tried += await tryScenario(start, scenario, long, (loss) => losses.push(`${name}, ${loss}`));
    }
    return { tried, losses };
  });
}
