import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  select: (ids: string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;
  const focused = useIsFocused();

  // Behind another screen, such as the editor of a share, Back belongs to that screen.
  useEffect(() => {
    if (!selecting || !focused || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIds(null);
      return true;
    });
    return () => listener.remove();
  }, [selecting, focused]);

  return useMemo(
    () => ({
      ids,
      select: (chosen) => setIds(new Set(chosen)),
      toggle: (id) =>
        setIds((current) => {
          const next = new Set(current);
          if (!next.delete(id)) next.add(id);
          return next;
        }),
      end: () => setIds(null),
    }),
    [ids],
  );
}
