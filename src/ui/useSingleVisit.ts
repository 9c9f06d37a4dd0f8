import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { showError } from './feedback';

/** Runs an action that opens another screen, and no other until this one is back, so a double tap opens one. */
export function useSingleVisit(): (open: () => unknown) => void {
  const away = useRef(false);
  useFocusEffect(useCallback(() => void (away.current = false), []));
  return useCallback((open) => {
    if (away.current) return;
    away.current = true;
    (async () => open())().catch((error: unknown) => {
      away.current = false;
      showError(error);
    });
  }, []);
}
