import { parseArgs } from 'node:util';
import { buildModel } from '../build';
import { run, userPath } from './run';

run(async () => {
  const { values } = parseArgs({ options: { weights: { type: 'string' } } });
  const built = await buildModel(values.weights && userPath(values.weights));
  console.log(built ? 'Built the photo model in assets/model.' : 'The photo model is up to date.');
});
