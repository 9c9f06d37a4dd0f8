import { useEffect, useState } from 'react';
import type { Observable } from 'rxjs';
import { showError } from './feedback';

/** The latest value of a memoized observable, or undefined until it gives its first. */
export function useLive<T>(source: Observable<T>): T | undefined {
  const [latest, setLatest] = useState<{ source: Observable<T>; value: T }>();
  useEffect(() => {
    const subscription = source.subscribe({ next: (value) => setLatest({ source, value }), error: showError });
    return () => subscription.unsubscribe();
  }, [source]);
  return latest?.source === source ? latest.value : undefined;
}
