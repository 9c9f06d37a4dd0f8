import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { captureException } from '@/platform/monitoring';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ThemeProvider } from '@/ui/ThemeProvider';

/** Stands in for the whole app, providers included, after a screen throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => captureException(error), [error]);
  if (!i18n.locale) i18n.activate('en');
  return (
    <ThemeProvider>
      <Screen>
        <EmptyState
          glyph={TriangleAlert}
          title={t`The app ran into a problem`}
          message={t`Everything you saved is safe.`}
        >
          <Button kind="filled" label={t`Try again`} onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
