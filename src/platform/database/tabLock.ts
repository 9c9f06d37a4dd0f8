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

/** A refusal leaves `release` alone, since another request of this tab may have got the lock. */
async function keep(request: Promise<Release | null> | undefined): Promise<boolean> {
  const granted = await request;
  if (granted) release = granted;
  return !!granted;
}

async function takeStartedLock(): Promise<boolean> {
  const started = globalThis.startedTabLock;
  globalThis.startedTabLock = undefined;
  if (!(await keep(started))) return false;
  // Another tab may have asked while this one was still loading.
  send('I do');
  return true;
}

async function requestAfter(signal: Signal): Promise<void> {
  if (release || (await takeStartedLock()) || (await keep(requestLock({ ifAvailable: true })))) return;
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), PATIENCE_MS);
  const onAnswer = ({ data }: MessageEvent<Signal>): void => {
    if (data === 'I do' && signal === 'who holds it') waiting.abort();
  };
  channel.addEventListener('message', onAnswer);
  try {
    send(signal);
    if (!(await keep(requestLock({ signal: waiting.signal })))) throw new DatabaseBusy();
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
