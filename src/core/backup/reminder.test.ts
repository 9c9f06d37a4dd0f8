import { isBackupDue } from './reminder';

const NOW = Date.UTC(2027, 0, 1);
const ago = (days) => (days === null ? null : new Date(NOW - days * 86_400_000).toISOString());

it.each([
  [49, 24, null, null, false],
  [50, 0, null, null, true],
  [3, 25, null, null, true],
  [50, 0, 29, null, false],
  [50, 0, 31, null, true],
  [50, 0, 31, 13, false],
  [50, 0, 31, 15, true],
  [50, 0, -400, null, true],
])('%i items, %i photos, backed up %s and dismissed %s days ago: %s', (items, photos, backup, dismissed, due) => {
  const settings = { lastBackupAt: ago(backup), backupReminderDismissedAt: ago(dismissed) };
  expect(isBackupDue({ items, photos }, settings, NOW)).toBe(due);
});
