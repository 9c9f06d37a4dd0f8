import { fork, type ChildProcess, type Serializable } from 'node:child_process';
import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { progressLine } from './progress';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each job has its own argument type
type Jobs = Record<string, (argument: any) => Promise<unknown>>;
type Argument<Job extends Jobs[string]> = Parameters<Job>[0];
type Reply = { result: unknown } | { error: string };

/** Each process holds its own copy of the model. */
export const DEFAULT_PROCESSES = Math.min(8, availableParallelism());

/** Makes this process a worker of a `Pool`. */
export function serve(jobs: Jobs): void {
  sharp.concurrency(1);
  process.on('message', ({ job, argument }: { job: string; argument: unknown }) => {
    jobs[job](argument).then(
      (result) => process.send?.({ result }),
      (error: Error) => process.send?.({ error: error.message }),
    );
  });
}

function ask<Result>(worker: ChildProcess, job: string, argument: unknown): Promise<Result> {
  return new Promise((resolve, reject) => {
    const died = () => reject(new Error(`A worker stopped during "${job}".`));
    worker.once('exit', died).once('message', (reply: Reply) => {
      worker.off('exit', died);
      if ('error' in reply) reject(new Error(reply.error));
      else resolve(reply.result as Result);
    });
    worker.send({ job, argument } as Serializable);
  });
}

/** Spreads jobs over processes, since ONNX Runtime holds Node's thread while it runs. */
export class Pool<Served extends Jobs> {
  private readonly workers: ChildProcess[];

  constructor(workerFile: string, processes: number) {
    if (!Number.isInteger(processes) || processes < 1) throw new Error('--processes must be a whole number from 1 up.');
    this.workers = Array.from({ length: processes }, () => fork(workerFile, { serialization: 'advanced' }));
  }

  async onEach<Job extends keyof Served & string>(job: Job, argument: Argument<Served[Job]>): Promise<void> {
    await Promise.all(this.workers.map((worker) => ask(worker, job, argument)));
  }

  async map<Job extends keyof Served & string>(
    title: string,
    job: Job,
    list: Argument<Served[Job]>[],
  ): Promise<Awaited<ReturnType<Served[Job]>>[]> {
    const results: Awaited<ReturnType<Served[Job]>>[] = [];
    const report = progressLine(title, list.length);
    const waiting = list.entries();
    let done = 0;
    await Promise.all(
      this.workers.map(async (worker) => {
        for (const [index, argument] of waiting) {
          results[index] = await ask(worker, job, argument);
          report(++done);
        }
      }),
    );
    return results;
  }

  close(): void {
    for (const worker of this.workers) worker.kill();
  }
}
