import { Cancelled } from './errors';

/** What every long job accepts, so that screens can show progress and offer Cancel. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Cancelled();
}

const SLICE_MS = 12;

/** A browser makes a chain of timers wait 4 ms each, and a second in a hidden tab. Phones have no scheduler. */
function nextTask(): Promise<void> {
  const { scheduler } = globalThis as { scheduler?: { postTask(task: () => void): unknown } };
  return new Promise((resolve) => (scheduler ? scheduler.postTask(resolve) : setTimeout(resolve, 0)));
}

/** Returns a function to await inside a long loop: it lets the screen draw once a slice of time is used up. */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      await nextTask();
      sliceStart = Date.now();
    }
    stopIfCancelled(signal);
  };
}

const VISITS_PER_PACE = 200;

/** A long loop whose body is too quick to be worth an `await` of its own. */
export async function forEachPaced<T>(
  list: readonly T[],
  pace: () => Promise<void>,
  visit: (value: T) => void,
): Promise<void> {
  for (let at = 0; at < list.length; at++) {
    visit(list[at]);
    if ((at + 1) % VISITS_PER_PACE === 0) await pace();
  }
}
