import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { buildModel } from '../build';
import { readCollection } from '../collection';
import { figuresOf, type Ranking } from '../figures';
import { writeAtomically } from '../files';
import { DEFAULT_PROCESSES, Pool } from '../pool';
import type { EvaluateJobs } from './evaluateWorker';
import { run, userPath } from './run';

const USAGE = 'Usage: npm run eval:photos -- DIR [--rankings FILE] [--version 1|2] [--processes N]';

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      rankings: { type: 'string' },
      version: { type: 'string', default: '2' },
      processes: { type: 'string', default: String(DEFAULT_PROCESSES) },
    },
  });
  if (positionals.length !== 1 || !['1', '2'].includes(values.version)) throw new Error(USAGE);
  const folder = userPath(positionals[0]);
  const items = readCollection(folder);
  if (values.version === '2') await buildModel();

  const pool = new Pool<EvaluateJobs>(join(__dirname, 'evaluateWorker.ts'), Number(values.processes));
  await pool.onEach('open', Number(values.version));
  const features = await pool.map(
    'Indexing',
    'describe',
    items.map(({ saved }) => join(folder, saved)),
  );
  for (const [index, { name }] of items.entries()) await pool.onEach('add', [name, features[index]]);
  const shots = items.flatMap(({ queries }) => queries.flatMap((query) => [0, 180].map((turn) => ({ query, turn }))));
  const results = await pool.map(
    'Searching',
    'search',
    shots.map(({ query, turn }) => [join(folder, query), turn]),
  );
  pool.close();

  const rankings: Ranking[] = shots.map((shot, index) => ({ ...shot, results: results[index] }));
  if (values.rankings) {
    await writeAtomically(userPath(values.rankings), rankings.map((line) => `${JSON.stringify(line)}\n`).join(''));
  }
  console.log(`Version ${values.version}: ${shots.length / 2} queries among ${items.length} items, in percent`);
  console.table(figuresOf(rankings));
});
