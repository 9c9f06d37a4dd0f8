import { createSerial } from '@/core/serial';

import { workerOnDemand } from '../workers/startWorker';
import type { ImagingWorker } from './imaging.worker';
import { explainRefusal } from './refusal';
import type { Imaging } from './types';

const inWorker = workerOnDemand<ImagingWorker>('imaging');

/** One photo at a time: a decoded one can take hundreds of megabytes. */
const inTurn = createSerial();

export const { preparePhoto }: Imaging = {
  preparePhoto: ({ uri, name }) =>
    inTurn(() => inWorker((imaging) => imaging.prepare(uri))).catch((error: unknown) => {
      throw explainRefusal(error, name);
    }),
};
