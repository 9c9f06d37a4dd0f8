import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { isBackupDue } from '@/core/backup/reminder';
import { watchTotals } from '@/data/queries';
import { updateSettings } from '@/data/settings';
import { useSettings, useStore } from '@/features/app/services';
import { Button } from '@/ui/Button';
import { attempt } from '@/ui/feedback';
import { formatDate } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { space } from '@/ui/theme';
import { useLive } from '@/ui/useLive';
import { automaticBackup$ } from './automaticBackup';
import { AutomaticBackupFailure } from './AutomaticBackupFailure';
import { backUp } from './backUp';

export function BackupReminder(): ReactElement | null {
  const { t } = useLingui();
  const store = useStore();
  const settings = useSettings();
  const totals = useLive(useMemo(() => watchTotals(store), [store]));
  const automatic = useLive(automaticBackup$);

  if (automatic?.state === 'failed') return <AutomaticBackupFailure failure={automatic} style={styles.notice} />;
  if (automatic?.state !== 'off' || !totals || !isBackupDue(totals, settings)) return null;

  const date = settings.lastBackupAt && formatDate(settings.lastBackupAt);
  const dismiss = (): Promise<unknown> =>
    updateSettings(store, { backupReminderDismissedAt: new Date().toISOString() });
  return (
    <Notice
      glyph={Archive}
      message={date ? t`Your last backup was on ${date}.` : t`This device holds the only copy of your collection.`}
      style={styles.notice}
    >
      <Button kind="plain" label={t`Not now`} onPress={() => attempt(dismiss)} />
      <Button kind="plain" label={t`Back up`} onPress={() => attempt(() => backUp(store))} />
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginBottom: space.sm } });
