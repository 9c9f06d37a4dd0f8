import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { Keyboard } from 'react-native';
import { Cancelled, UserError, type Message } from '@/core/errors';
import { captureException } from '@/platform/monitoring';
import { showToast } from './toasts';
import { withSpinner } from './withSpinner';

export function say(message: Message): string {
  return i18n._(message);
}

export function describeError(error: unknown): string {
  return error instanceof UserError
    ? say(error.text)
    : t`Something went wrong, and nothing was changed. Please try again.`;
}

/** Tells the user, and reports what the app did not foresee. A cancelled job is no failure. */
export function showError(error: unknown): void {
  if (error instanceof Cancelled) return;
  if (!(error instanceof UserError) || error.cause) captureException(error);
  // The toast would lie behind the keyboard.
  Keyboard.dismiss();
  showToast({ message: describeError(error), problem: true });
}

/** Starts work from an event handler, so that no failure goes unseen. */
export function attempt(work: () => unknown): void {
  (async () => work())().catch(showError);
}

export function showDone(message: string, undo?: () => Promise<void>): void {
  const action = undo && { label: t`Undo`, onPress: () => attempt(() => withSpinner(t`Undoing…`, undo())) };
  showToast({ message, action });
}
