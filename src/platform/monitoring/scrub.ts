import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

import { UserError } from '@/core/errors';

export const SCREEN_CATEGORY = 'screen';

const BUNDLE_NAME = /(main\.jsbundle|index\.android\.bundle|-[0-9a-f]{32}\.js)$/;
const ERROR_CLASS = /^[A-Za-z]{0,40}(Error|Exception)$/;
const ERROR_CODE = /^[A-Z][A-Z0-9_]{1,60}$/;

/** Libraries quote the record or the file that failed, so only a fixed name for the cause is kept. */
function causeOf(error: unknown): string | undefined {
  if (error instanceof UserError) return error.text.id;
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' && ERROR_CODE.test(code) ? code : undefined;
}

/** A stack starts with the message, and Sentry takes any line of it that looks like a frame for one. */
function realFrames({ stacktrace, value: message = '' }: Exception): StackFrame[] {
  return (stacktrace?.frames ?? [])
    .filter(({ filename = '' }) => BUNDLE_NAME.test(filename) && !message.includes(filename.replace(/.*\//, '')))
    .map(({ filename, function: name, lineno, colno }) => ({ filename, function: name, lineno, colno, in_app: true }));
}

/** Builds a new event from the fields known to be free of the user's data, so a field that the SDK adds stays out. */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { event_id, timestamp, platform, level, release, environment, debug_meta } = event;
  const chain = event.exception?.values ?? [];
  const values = chain.map((exception, index) => ({
    type: ERROR_CLASS.test(exception.type ?? '') ? exception.type : 'Error',
    // Sentry lists causes first and the thrown error last.
    value: index === chain.length - 1 ? causeOf(error) : undefined,
    mechanism: { type: 'generic', handled: exception.mechanism?.handled },
    stacktrace: { frames: realFrames(exception) },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    debug_meta,
    tags: { os: event.tags?.os },
    exception: { values },
    breadcrumbs: event.breadcrumbs?.filter(({ category }) => category === SCREEN_CATEGORY),
  };
}
