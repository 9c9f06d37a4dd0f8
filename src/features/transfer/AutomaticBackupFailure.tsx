import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from '@/features/app/services';
import { Button } from '@/ui/Button';
import { attempt } from '@/ui/feedback';
import { Notice } from '@/ui/Notice';
import { type AutomaticBackup, chooseBackupFolder, describeFailure, retryAutomaticBackup } from './automaticBackup';

interface Props {
  failure: Extract<AutomaticBackup, { state: 'failed' }>;
  style?: StyleProp<ViewStyle>;
}

export function AutomaticBackupFailure({ failure, style }: Props): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  return (
    <Notice problem glyph={TriangleAlert} message={describeFailure(failure.error)} style={style}>
      <Button kind="plain" label={t`Choose a folder`} onPress={() => attempt(() => chooseBackupFolder(store))} />
      <Button
        kind="plain"
        label={t`Try again`}
        onPress={() => attempt(() => retryAutomaticBackup(store, failure.folder))}
      />
    </Notice>
  );
}
