// Writes until it is killed, and prints the number of each step once the step has been confirmed.
import { writeSync } from 'node:fs';
import { join } from 'node:path';

import { openTestStore } from '../store';
import { diskFiles } from './diskFiles';
import { takeStep } from './writingSteps';

async function main(folder: string, firstStep: number) {
  const store = await openTestStore({ path: join(folder, 'collection.db'), files: diskFiles(join(folder, 'photos')) });
  for (let step = firstStep; ; step++) {
    await takeStep(store, step);
    writeSync(1, `${step}\n`);
  }
}

void main(process.argv[2], Number(process.argv[3]));
