import { useEffect, useEffectEvent } from 'react';
import type { UseDesktopInput } from './types';

/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_GAIN = 5;

export const useDesktopInput: UseDesktopInput = (active, { onKey, onWheel }) => {
  const keyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!event.ctrlKey && !event.metaKey && !event.altKey && onKey(event.key)) event.preventDefault();
  });
  const wheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const delta = event.deltaY * (event.ctrlKey ? PINCH_GAIN : 1);
    onWheel(delta, event.clientX - window.innerWidth / 2, event.clientY - window.innerHeight / 2);
  });
  useEffect(() => {
    if (!active) return undefined;
    const listening = new AbortController();
    window.addEventListener('keydown', keyDown, { signal: listening.signal });
    window.addEventListener('wheel', wheel, { signal: listening.signal, passive: false });
    return () => listening.abort();
  }, [active]);
};
