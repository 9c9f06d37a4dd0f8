import { useLingui } from '@lingui/react/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';
import { takeOverDatabase } from '@/platform/database';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { attempt } from '@/ui/feedback';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function ElsewhereScreen({ onTakenOver }: { onTakenOver: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={<Header title={t`Favorites`} leading={null} />}>
      <EmptyState
        glyph={AppWindow}
        title={t`Your collection is open in another tab`}
        message={t`Only one tab can change it at a time. Nothing is lost when you switch.`}
      >
        <Button
          kind="filled"
          label={t`Use it here`}
          onPress={() => attempt(() => takeOverDatabase().then(onTakenOver))}
        />
      </EmptyState>
    </Screen>
  );
}
