import { DatabaseBusy } from '@/core/ports/sql';

import { LOCK_NAME, requestLock, type Release } from './webLock';

type Signal = 'who holds it' | 'I do' | 'let go';

/** How long to wait for a tab that holds the lock and does not answer. A page being reloaded is such a tab, briefly. */
const PATIENCE_MS = 10_000;

const channel = new BroadcastChannel(LOCK_NAME);
const letGoListeners = new Set<() => Promise<void>>();
let release: Release | null = null;

function send(signal: Signal): void {
  channel.postMessage(signal);
}

channel.addEventListener('message', ({ data }: MessageEvent<Signal>) => {
  if (!release) return;
  if (data === 'who holds it') send('I do');
  if (data === 'let go') for (const listener of letGoListeners) void listener();
});

async function request(options: LockOptions): Promise<boolean> {
  release = await requestLock(options);
  return release !== null;
}

async function takeStartedLock(): Promise<boolean> {
  const started = globalThis.startedTabLock;
  globalThis.startedTabLock = undefined;
  release = (await started) ?? null;
  // Another tab may have asked while this one was still loading.
  if (release) send('I do');
  return release !== null;
}

async function requestAfter(signal: Signal): Promise<void> {
  if (release || (await takeStartedLock()) || (await request({ ifAvailable: true }))) return;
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
