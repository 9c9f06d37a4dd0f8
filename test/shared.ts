import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Real photos and exports, which live beside the checkout and are never part of it. */
export const sharedPath = (...parts: string[]) => resolve(__dirname, '../../shared', ...parts);
export const hasShared = existsSync(sharedPath('photos'));
export const NO_SHARED = 'skipped: the ../shared folder is absent';

/** Jest's `describe`, or a skip that says why. */
export function describeWithShared(title: string, body: () => void) {
  if (hasShared) return describe(title, body);
  process.stderr.write(`${title}: ${NO_SHARED}\n`);
  describe(title, () => it.skip(NO_SHARED, body));
}
