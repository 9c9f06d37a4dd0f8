import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from '@/features/app/services';
import { sweepOutgoing } from '@/platform/documents';
import { captureException } from '@/platform/monitoring';
import { runAutomaticBackup, showChosenFolder, stopAutomaticBackup } from './automaticBackup';

/** The first screen gets the database to itself. */
const START_DELAY_MS = 3000;
/** A phone keeps an app in memory for days, so coming back to it counts as opening it, at most this often. */
const REOPEN_MS = 60 * 60 * 1000;

export function useAutomaticBackup(): void {
  const store = useStore();
  useEffect(() => {
    let startedAt = Date.now();
    const start = (): void => {
      startedAt = Date.now();
      runAutomaticBackup(store).catch(captureException);
      sweepOutgoing().catch(captureException);
    };
    showChosenFolder().catch(captureException);
    const timer = setTimeout(start, START_DELAY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && Math.abs(Date.now() - startedAt) > REOPEN_MS) start();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
      stopAutomaticBackup().catch(captureException);
    };
  }, [store]);
}
