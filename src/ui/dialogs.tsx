import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

interface OpenDialog {
  key: number;
  element: ReactElement;
}

let queue: OpenDialog[] = [];
let opened = 0;
const listeners = new Set<() => void>();

function setQueue(next: OpenDialog[]): void {
  queue = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// iOS drops a camera, picker or modal that is presented while the last modal is still leaving.
const DISMISSAL_MS = Platform.OS === 'ios' ? 150 : 0;

/** Shows a `Sheet` until it calls `answer`. Dialogs take turns, and the promise resolves once this one has gone. */
export function ask<T>(render: (answer: (value: T) => void) => ReactElement): Promise<T> {
  return new Promise((resolve) => {
    const key = opened++;
    const answer = (value: T): void => {
      setQueue(queue.filter((dialog) => dialog.key !== key));
      setTimeout(() => resolve(value), DISMISSAL_MS);
    };
    setQueue([...queue, { key, element: render(answer) }]);
  });
}

export function DialogHost(): ReactElement | null {
  const dialog = useSyncExternalStore(subscribe, () => queue.at(0));
  useEffect(() => () => setQueue([]), []);
  return dialog ? <View key={dialog.key}>{dialog.element}</View> : null;
}
