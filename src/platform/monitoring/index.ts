import type { Reporter } from './sentry';

let reporter: Promise<Reporter | null> | null = null;

/** Without a DSN the SDK is never loaded. Never rejects, and nothing needs to wait for it. */
export async function startMonitoring(dsn: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN): Promise<void> {
  if (!dsn) return;
  reporter = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => null);
  await reporter;
}

/** Reports the error's kind and place. Its message never leaves the device. */
export function captureException(error: unknown): void {
  void reporter?.then((sentry) => sentry?.captureException(error));
}

/** Takes a route's pattern, such as `item/[id]`, never a path that holds values. */
export function recordScreen(name: string): void {
  void reporter?.then((sentry) => sentry?.recordScreen(name));
}
