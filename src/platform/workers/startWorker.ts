import { type Remote, wrap } from 'comlink';

export interface RunningWorker<Api> {
  /** Rejects, instead of waiting for ever, when the worker dies or is stopped. */
  call<T>(work: (api: Remote<Api>) => Promise<T>): Promise<T>;
  readonly isStopped: boolean;
  stop(): void;
}

/** Starts `<name>.worker.ts`, which script/build-web bundles. Web only. */
export function startWorker<Api>(name: string): RunningWorker<Api> {
  const worker = new Worker(`/workers/${name}.worker.js`, { type: 'module', name });
  const api = wrap<Api>(worker);
  const waiting = new Set<(error: Error) => void>();
  const stopped = () => new Error(`The ${name} worker stopped.`);
  let isStopped = false;

  function stop(): void {
    isStopped = true;
    worker.terminate();
    for (const reject of waiting) reject(stopped());
  }
  worker.onerror = stop;

  return {
    call: (work) =>
      new Promise((resolve, reject) => {
        if (isStopped) return reject(stopped());
        waiting.add(reject);
        void work(api)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      }),
    get isStopped() {
      return isStopped;
    },
    stop,
  };
}

/** Calls a worker that keeps no state of note: it starts at the first call, and again if it has died. */
export function workerOnDemand<Api>(name: string): RunningWorker<Api>['call'] {
  let worker: RunningWorker<Api> | undefined;
  return (work) => {
    if (!worker || worker.isStopped) worker = startWorker<Api>(name);
    return worker.call(work);
  };
}
