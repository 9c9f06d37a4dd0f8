// The long form of the fault tests. `npm run test:faults` builds the web app first, unless WEB_BUILD names a build.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import playwright from '../../playwright.config';
import { site } from '../../script/web/site';
import { tryBadBackups } from './badBackups';
import { tryBrowserKills } from './browserKills';
import { tryCrashPoints } from './crashPoints';
import type { Outcome } from './harness';
import { tryProcessKills } from './processKills';
import { tryRandomActions } from './randomActions';

const PROCESS_KILLS = 100;
const BROWSER_KILLS = 10;
const RANDOM_ACTIONS = 100_000;

async function killBrowsers(): Promise<Outcome> {
  const build = process.env.WEB_BUILD ?? '.cache/faults';
  if (!process.env.WEB_BUILD) execFileSync('script/build-web', [build], { stdio: ['ignore', 'ignore', 'inherit'] });
  const server = createServer(site(build)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return tryBrowserKills(BROWSER_KILLS, baseURL, playwright.use.launchOptions).finally(() => server.close());
}

async function main() {
  const losses: string[] = [];
  async function run(title: string, part: () => Promise<Outcome & { midTransaction?: number }>): Promise<number> {
    const { tried, losses: lost, midTransaction } = await part();
    console.log(`${title}: ${tried}${midTransaction === undefined ? '' : `, ${midTransaction} inside a transaction`}`);
    for (const loss of lost) console.log(`LOSS ${loss}`);
    losses.push(...lost);
    return tried;
  }

  const crashPoints = await run('Crash points', () => tryCrashPoints({ long: true }));
  const badBackups = await run('Bad backups', tryBadBackups);
  const kills =
    (await run('Process kills', () => tryProcessKills(PROCESS_KILLS))) + (await run('Browser kills', killBrowsers));
  const actions = await run('Random actions', () => tryRandomActions(RANDOM_ACTIONS));
  console.log(
    `crash points: ${crashPoints}, kills: ${kills}, random actions: ${actions}, bad backups: ${badBackups}, losses: ${losses.length}`,
  );
  process.exitCode = losses.length === 0 ? 0 : 1;
}

void main();
