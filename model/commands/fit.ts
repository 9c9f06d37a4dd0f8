import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { openGraphs } from '@/core/photo/v2/graphs';
import { buildModel } from '../build';
import { readCollection } from '../collection';
import { figuresOf } from '../figures';
import { crossValidate, fitCalibration } from '../fit/fitCalibration';
import { fitWhitening } from '../fit/fitWhitening';
import { saveFit } from '../fit/save';
import { heldOutTrials } from '../fit/trials';
import { DEFAULT_PROCESSES, Pool } from '../pool';
import { openGraph } from '../runtime';
import type { FitJobs } from './fitWorker';
import { run, userPath } from './run';

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      processes: { type: 'string', default: String(DEFAULT_PROCESSES) },
    },
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run fit:photos -- DIR [--dry-run] [--processes N]');
  const folder = userPath(positionals[0]);
  const items = readCollection(folder);
  await buildModel();

  const pool = new Pool<FitJobs>(join(__dirname, 'fitWorker.ts'), Number(values.processes));
  const files = items.map(({ saved, queries }) => [saved, ...queries].map((file) => join(folder, file)));
  const observed = await pool.map('Reading photos', 'observeItem', files);
  pool.close();

  const trials = await heldOutTrials(await openGraphs(openGraph), items, observed);
  console.log(`Cross-validated by item: ${trials.length} queries among ${items.length} items, in percent`);
  console.table(figuresOf(crossValidate(trials)));
  if (values['dry-run']) return;
  await saveFit(await fitWhitening(observed), fitCalibration(trials));
  await buildModel();
  console.log('Saved the fit. Features made before it no longer compare: raise ALGO_VERSIONS before a release.');
});
