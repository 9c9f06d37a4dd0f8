import type { Settings } from '../records';
import { DAY_MS } from '../tree/trashClock';

const MANY_ITEMS = 50;
const MANY_PHOTOS = 25;
const DAYS_AFTER_BACKUP = 30;
const DAYS_AFTER_DISMISSAL = 14;

/** Whether there is much to lose, and neither a backup nor a "not now" is recent. */
export function isBackupDue(
  { items, photos }: { items: number; photos: number },
  { lastBackupAt, backupReminderDismissedAt }: Pick<Settings, 'lastBackupAt' | 'backupReminderDismissedAt'>,
  now: number = Date.now(),
): boolean {
  // A date far in the future comes from a wrong clock, and must not silence the reminder for years.
  const within = (date: string | null, days: number): boolean =>
    !!date && Math.abs(now - Date.parse(date)) < days * DAY_MS;
  return (
    (items >= MANY_ITEMS || photos >= MANY_PHOTOS) &&
    !within(lastBackupAt, DAYS_AFTER_BACKUP) &&
    !within(backupReminderDismissedAt, DAYS_AFTER_DISMISSAL)
  );
}
