import { TRASH_DAYS } from '../limits';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRASH_MS = TRASH_DAYS * DAY_MS;
const LONGEST_BELIEVED_GAP_MS = 7 * DAY_MS;

/**
 * How much the trash has aged between two readings of the device's clock. A wrong clock cannot be told from a long
 * absence, so a gap of over a week counts as one day, and going back counts as nothing.
 */
export function believedElapsed(earlier: number, later: number): number {
  const gap = Math.max(0, later - earlier);
  return gap > LONGEST_BELIEVED_GAP_MS ? DAY_MS : gap;
}

export function daysLeft(age: number): number {
  return Math.max(0, Math.min(TRASH_DAYS, Math.ceil((TRASH_MS - age) / DAY_MS)));
}
