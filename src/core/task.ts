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

/** Returns a function to await inside a long loop: it lets the screen draw once a slice of time is used up. */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    stopIfCancelled(signal);
  };
}
