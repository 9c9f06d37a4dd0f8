import { useCallback, useState } from 'react';
import { keepState, recallState } from '@/platform/session';

/** State that is still there after a reload. Undefined when nothing is kept under the id. */
export function useKeptState<T>(id: string): [T | undefined, (state: T) => void] {
  const [state, setState] = useState(() => recallState<T>(id));
  const change = useCallback(
    (next: T) => {
      setState(next);
      keepState(id, next);
    },
    [id],
  );
  return [state, change];
}
