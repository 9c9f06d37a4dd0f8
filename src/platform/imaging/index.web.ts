import { createSerial } from '@/core/serial';

import { type RunningWorker, startWorker } from '../workers/startWorker';
import type { ImagingWorker } from './imaging.worker';
import { explainRefusal } from './refusal';
import type { Imaging } from './types';

let worker: RunningWorker<ImagingWorker> | undefined;

/** One photo at a time: a decoded one can take hundreds of megabytes. */
const inTurn = createSerial();

export const { preparePhoto }: Imaging = {
  preparePhoto: ({ uri, name }) =>
    inTurn(() => {
      if (!worker || worker.isStopped) worker = startWorker<ImagingWorker>('imaging');
      return worker.call((imaging) => imaging.prepare(uri));
    }).catch((error: unknown) => {
      throw explainRefusal(error, name);
    }),
};
