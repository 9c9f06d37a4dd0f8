import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

/** For an address that leads nowhere, such as a deleted group's. */
export function MissingScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={<Header title={t`Not found`} />}>
      <EmptyState
        glyph={SearchX}
        title={t`This is no longer here`}
        message={t`If you deleted it, look in Recently deleted.`}
      >
        <Button kind="filled" label={t`Go to Home`} onPress={() => router.dismissTo('/')} />
        <Button kind="plain" label={t`Recently deleted`} onPress={() => router.replace('/trash')} />
      </EmptyState>
    </Screen>
  );
}
