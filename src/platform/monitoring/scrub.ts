import type { ErrorEvent, Event } from '@sentry/react-native';

import { UserError } from '@/core/errors';

export const SCREEN_CATEGORY = 'screen';

const BUNDLE_NAME = /main\.jsbundle|index\.android\.bundle|-[0-9a-f]{32}\.js/;
const ERROR_CODE = /^[A-Z][A-Z0-9_]{1,60}$/;
const MAX_CAUSES = 5;

/** Libraries quote the record or the file that failed, so only the fixed names of an error and its causes are kept. */
function namesOf(error: unknown, depth: number = 0): string[] {
  if (typeof error !== 'object' || error === null || depth === MAX_CAUSES) return [];
  const { code, cause } = error as { code?: unknown; cause?: unknown };
  const own =
    error instanceof UserError ? [error.text.id] : typeof code === 'string' && ERROR_CODE.test(code) ? [code] : [];
  return [...own, ...namesOf(cause, depth + 1)];
}

/**
 * A stack starts with the message, and Sentry takes any line of that which looks like a frame for one. This must run
 * before its RewriteFrames, which on phones gives every frame the bundle's name.
 */
export function keepOwnFrames(event: Event): Event {
  for (const { stacktrace, value: message = '' } of event.exception?.values ?? []) {
    if (!stacktrace) continue;
    const trusted = BUNDLE_NAME.test(message) ? [] : stacktrace.frames;
    stacktrace.frames = trusted?.filter(({ filename = '' }) => BUNDLE_NAME.test(filename));
  }
  return event;
}

/** Builds a new event from the fields known to be free of the user's data, so a field that the SDK adds stays out. */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { event_id, timestamp, level, release, environment, debug_meta } = event;
  const { type, mechanism, stacktrace } = event.exception?.values?.at(-1) ?? {};
  const exception = {
    // Sentry would take the `name` of a thrown record for its type.
    type: error instanceof Error ? type : 'Error',
    value: namesOf(error).join(' < '),
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace,
  };
  return {
    type: undefined,
    event_id,
    timestamp,
    platform: 'javascript',
    level,
    release,
    environment,
    debug_meta,
    tags: { os: event.tags?.os },
    exception: { values: [exception] },
    breadcrumbs: event.breadcrumbs?.filter(({ category }) => category === SCREEN_CATEGORY),
  };
}
