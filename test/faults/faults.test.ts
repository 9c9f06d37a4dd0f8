// The quick form. `npm run test:faults` runs the long one.
import { tryCrashPoints } from './crashPoints';
import { tryProcessKills } from './processKills';
import { tryRandomActions } from './randomActions';

jest.setTimeout(240_000);

test('a kill or a full disk at any write leaves the old state or the new one', async () => {
  const { tried, losses } = await tryCrashPoints({ long: false });
  expect(losses).toEqual([]);
  expect(tried).toBeGreaterThan(200);
});

test('whatever a killed process had confirmed is there', async () => {
  expect(await tryProcessKills(2)).toMatchObject({ tried: 2, losses: [] });
});

test('random actions and restarts agree with a plain model', async () => {
  expect(await tryRandomActions(500)).toEqual({ tried: 500, losses: [] });
});
