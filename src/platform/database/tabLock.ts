import { DatabaseBusy } from '@/core/ports/sql';

type Signal = 'who holds it' | 'I do' | 'let go';

const NAME = 'collection-database';
/** How long to wait for a tab that holds the lock and does not answer. A page being reloaded is such a tab, briefly. */
const PATIENCE_MS = 10_000;

const channel = new BroadcastChannel(NAME);
const letGoListeners = new Set<() => Promise<void>>();
let release: (() => void) | null = null;

function send(signal: Signal): void {
  channel.postMessage(signal);
}

channel.addEventListener('message', ({ data }: MessageEvent<Signal>) => {
  if (!release) return;
  if (data === 'who holds it') send('I do');
  if (data === 'let go') for (const listener of letGoListeners) void listener();
});

function request(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const hold = (lock: Lock | null): Promise<void> | void => {
      if (!lock) return resolve(false);
      return new Promise((letGo) => {
        release = letGo;
        resolve(true);
      });
    };
    navigator.locks
      .request(NAME, options, hold)
      .catch((error: unknown) => (options.signal?.aborted ? resolve(false) : reject(error)));
  });
}

async function requestAfter(signal: Signal): Promise<void> {
  if (release || (await request({ ifAvailable: true }))) return;
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), PATIENCE_MS);
  const onAnswer = ({ data }: MessageEvent<Signal>): void => {
    if (data === 'I do' && signal === 'who holds it') waiting.abort();
  };
  channel.addEventListener('message', onAnswer);
  try {
    send(signal);
    if (!(await request({ signal: waiting.signal }))) throw new DatabaseBusy();
  } finally {
    clearTimeout(timer);
    channel.removeEventListener('message', onAnswer);
  }
}

/** Rejects with `DatabaseBusy` as soon as a living tab says that it holds the lock. */
export function acquireLock(): Promise<void> {
  return requestAfter('who holds it');
}

export function takeOverLock(): Promise<void> {
  return requestAfter('let go');
}

export function releaseLock(): void {
  release?.();
  release = null;
}

export function onAskedToLetGo(listener: () => Promise<void>): () => void {
  letGoListeners.add(listener);
  return () => void letGoListeners.delete(listener);
}
