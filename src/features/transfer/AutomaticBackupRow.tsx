import { useLingui } from '@lingui/react/macro';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import type { ReactElement } from 'react';
import { useStore } from '@/features/app/services';
import { attempt } from '@/ui/feedback';
import { offer } from '@/ui/menu';
import { Row } from '@/ui/Section';
import {
  type AutomaticBackup,
  chooseBackupFolder,
  retryAutomaticBackup,
  turnOffAutomaticBackup,
} from './automaticBackup';
import { describePhotosLeftOut } from './saveFile';

export function AutomaticBackupRow({ backup }: { backup: AutomaticBackup }): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const label = t`Automatic backup`;
  const chooseFolder = (): Promise<void> => chooseBackupFolder(store);

  if (backup.state === 'off') {
    const detail = t`Choose a folder. It is updated whenever you open the app.`;
    return (
      <Row glyph={FolderSync} label={label} detail={detail} value={t`Off`} onPress={() => attempt(chooseFolder)} />
    );
  }

  const { folder } = backup;
  const leftOut = backup.state === 'on' && backup.photosLeftOut > 0 && describePhotosLeftOut(backup.photosLeftOut);
  const openMenu = (): Promise<void> =>
    offer(label, [
      { label: t`Update the folder now`, value: () => retryAutomaticBackup(store, folder) },
      { label: t`Choose another folder`, value: chooseFolder },
      { label: t`Turn off`, detail: t`The files in the folder are kept.`, value: turnOffAutomaticBackup },
    ]);
  return (
    <Row
      glyph={FolderSync}
      label={label}
      detail={leftOut ? `${folder.name}\n${leftOut}` : folder.name}
      value={backup.state === 'running' ? `${backup.percent}%` : backup.state === 'on' ? t`On` : t`Failed`}
      onPress={() => attempt(openMenu)}
    />
  );
}
