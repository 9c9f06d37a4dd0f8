import { proxy, transfer } from 'comlink';

import type { FileMatcher, MatcherKind } from '@/core/ports/matching';
import { stopIfCancelled } from '@/core/task';

import { startWorker } from '../workers/startWorker';
import type { MatchingWorker, SearchHost } from './matching.worker';
import type { Matching } from './types';

function handOver(arrays: (Uint8Array | null)[]): (Uint8Array | null)[] {
  return transfer(arrays, [...new Set(arrays.flatMap((array) => (array ? [array.buffer] : [])))]);
}

/** A worker for each matcher: ONNX Runtime never starts again in a worker where it failed once. */
async function open(kind: MatcherKind): Promise<FileMatcher> {
  const worker = startWorker<MatchingWorker>('matching');
  try {
    await worker.call((api) => api.open(kind));
  } catch (error) {
    worker.stop();
    throw error;
  }

  return {
    describe: (file) => worker.call((api) => api.describe(file)),
    remember: (imageIds, vectors) => worker.call((api) => api.remember(imageIds, transfer(vectors, [vectors.buffer]))),
    forget: (imageIds) => worker.call((api) => api.forget(imageIds)),
    selfTest: () => worker.call((api) => api.selfTest()),
    close: async () => worker.stop(),

    async search(query, candidates, { signal, onProgress } = {}) {
      stopIfCancelled(signal);
      const host: SearchHost = {
        itemsOf: (imageIds) => candidates.itemsOf(imageIds),
        detailsOf: async (imageIds) => handOver(await candidates.detailsOf(imageIds)),
        onProgress: (done, total) => onProgress?.(done, total),
      };
      const cancel = () => void worker.call((api) => api.cancelSearch()).catch(() => {});
      signal?.addEventListener('abort', cancel);
      try {
        return await worker.call((api) => api.search(query, proxy(host)));
      } finally {
        signal?.removeEventListener('abort', cancel);
        stopIfCancelled(signal);
      }
    },
  };
}

export const { matchingEngine }: Matching = { matchingEngine: { open } };
