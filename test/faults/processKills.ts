import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import type { Store } from '@/data/store';

import { diskFiles } from './diskFiles';
import { checkRecovery, inScratchFolder, seededRandom, TWO_DAYS, withStore, type Outcome } from './harness';
import { assertSame } from './invariants';
import { snapshot } from './snapshot';
import { takeStep } from './writingSteps';

/** Resolves to the number of the first step that was not confirmed. */
async function writeAndKill(folder: string, firstStep: number, steps: number, delayMs: number): Promise<number> {
  const args = ['--import', 'tsx', join(__dirname, 'writingProcess.ts'), folder, String(firstStep)];
  const writer = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'pipe'] });
  let confirmed = 0;
  let errors = '';
  let timer;
  writer.stderr.on('data', (data) => (errors += data));
  writer.stdout.on('data', (data) => {
    confirmed += String(data).split('\n').length - 1;
    if (confirmed >= steps) timer ??= setTimeout(() => writer.kill('SIGKILL'), delayMs);
  });
  const [, signal] = await once(writer, 'close');
  assert.equal(signal, 'SIGKILL', `the writer ended by itself: ${errors}`);
  return firstStep + confirmed;
}

const withoutDates = async (store: Store) =>
  JSON.stringify(await snapshot(store), (key, value) => (key === 'createdAt' ? 0 : value));

/** Kills a writing process again and again. A twin that is never killed says what the state must be. */
export function tryProcessKills(kills: number): Promise<Outcome & { midTransaction: number }> {
  const random = seededRandom(1);
  const outcome = { tried: 0, midTransaction: 0, losses: [] as string[] };
  return inScratchFolder((folder) =>
    withStore({}, async (twin) => {
      const path = join(folder, 'collection.db');
      let next = 0;
      try {
        while (outcome.tried < kills) {
          const unconfirmed = await writeAndKill(folder, next, 1 + random.below(6), random.below(40));
          outcome.tried++;
          if (statSync(`${path}-journal`, { throwIfNoEntry: false })?.size) outcome.midTransaction++;
          while (next < unconfirmed) await takeStep(twin, next++);

          const options = { path, files: diskFiles(join(folder, 'photos')), now: () => Date.now() + TWO_DAYS };
          await withStore(options, async (store) => {
            const found = await withoutDates(store);
            if (found !== (await withoutDates(twin))) await takeStep(twin, next++);
            assertSame(JSON.parse(found), JSON.parse(await withoutDates(twin)), 'the old or the new state');
            await checkRecovery(store);
          });
        }
      } catch (error) {
        outcome.losses.push(`kill ${outcome.tried}, step ${next}: ${error.message}`);
      }
      return outcome;
    }),
  );
}
