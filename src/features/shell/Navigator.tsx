import { Stack, useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ConsentPrompt } from '@/features/ads/ConsentPrompt';
import { useIntake } from '@/features/intake/useIntake';
import { useAutomaticBackup } from '@/features/transfer/useAutomaticBackup';
import { recordScreen } from '@/platform/monitoring';
import { useTheme } from '@/ui/theme';
import { useBackgroundWork } from './useBackgroundWork';

export function Navigator(): ReactElement {
  const { colors } = useTheme();
  // Segments are patterns such as group/[id], so they hold nothing of the user's.
  const screen = useSegments().join('/');
  useEffect(() => recordScreen(screen), [screen]);
  useBackgroundWork();
  useAutomaticBackup();
  useIntake();
  return (
    <>
      {/* Back swipes start at the edge only, or they would take rightward drags inside a screen. */}
      <Stack
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      <ConsentPrompt />
    </>
  );
}
