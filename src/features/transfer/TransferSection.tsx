import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { defer } from 'rxjs';
import { useSettings, useStore } from '@/features/app/services';
import { canChooseFolder } from '@/platform/backupFolder';
import { requestPersistence } from '@/platform/files';
import { attempt } from '@/ui/feedback';
import { formatDate } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Row, Section } from '@/ui/Section';
import { useLive } from '@/ui/useLive';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { automaticBackup$ } from './automaticBackup';
import { AutomaticBackupFailure } from './AutomaticBackupFailure';
import { AutomaticBackupRow } from './AutomaticBackupRow';
import { backUp } from './backUp';
import { exportGroup } from './exportGroup';
import { restoreInto } from './restore';

const persistent$ = defer(() => requestPersistence());

export function TransferSection(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { rootId, lastBackupAt } = useSettings();
  const visit = useSingleVisit();
  const automatic = useLive(automaticBackup$) ?? automaticBackup$.value;
  const persistent = useLive(persistent$);
  const date = lastBackupAt && formatDate(lastBackupAt);
  const privacy = Platform.select({
    ios: t`Your collection is kept out of iCloud backup, and does not move to a new iPhone by itself. A backup made here is its only other copy.`,
    android: t`Your collection is kept out of Google’s cloud backup. A direct transfer to a new phone carries it, from Android 12 on. Otherwise a backup made here is its only other copy.`,
    default: t`Your collection is kept out of iCloud and Google’s cloud backup. A backup made here is its only other copy.`,
  });

  return (
    <>
      <Section title={t`Backup`} note={privacy}>
        <Row
          glyph={Archive}
          label={t`Back up now`}
          detail={date ? t`Last backup: ${date}` : t`No backup yet`}
          onPress={() => attempt(() => backUp(store))}
        />
        {canChooseFolder && <AutomaticBackupRow backup={automatic} />}
        <Row
          glyph={ArchiveRestore}
          label={t`Restore from a backup`}
          onPress={() => attempt(() => restoreInto(store))}
        />
      </Section>
      {automatic.state === 'failed' && <AutomaticBackupFailure failure={automatic} />}
      {persistent === false && (
        <Notice
          glyph={TriangleAlert}
          message={t`This browser refused persistent storage, so it may erase your collection when space runs low. Install the app, and back up often.`}
        />
      )}
      <Section title={t`Import and export`}>
        <Row
          leads
          glyph={FileDown}
          label={t`Import`}
          detail={t`Bookmarks, spreadsheets and saved places`}
          onPress={() => visit(() => router.push('/import'))}
        />
        <Row
          glyph={FileUp}
          label={t`Export`}
          detail={t`As bookmarks or a spreadsheet`}
          onPress={() => attempt(() => exportGroup(store, rootId))}
        />
      </Section>
    </>
  );
}
