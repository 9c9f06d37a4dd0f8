import type { Reporter } from './sentry';

let reporter: Promise<Reporter | null> | null = null;

/** Never rejects, and nothing needs to wait for it. */
export async function startMonitoring(): Promise<void> {
  // In this form the bundler sees the condition, and leaves the SDK out of a build that has no DSN.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    reporter = import('./sentry')
      .then(({ startSentry }) => startSentry())
      .catch((error: unknown) => {
        console.warn('Sentry did not start.', error);
        return null;
      });
    await reporter;
  }
}

/** Reports the error's kind and place. Its message never leaves the device. */
export function captureException(error: unknown): void {
  void reporter?.then((sentry) => sentry?.captureException(error));
}

/** Takes a route's pattern, such as `item/[id]`, never a path that holds values. */
export function recordScreen(name: string): void {
  void reporter?.then((sentry) => sentry?.recordScreen(name));
}
