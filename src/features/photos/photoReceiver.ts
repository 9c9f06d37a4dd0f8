import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { PickedPhoto } from '@/core/ports/imaging';

/** Says whether it took the photos. */
type Receiver = (photos: PickedPhoto[]) => boolean;

const receivers = new Set<Receiver>();

/** Gives the screen, while it is in front, the first claim on pasted, dropped and shared photos. */
export function usePhotoReceiver(receiver: Receiver): void {
  const focused = useIsFocused();
  const receive = useEffectEvent(receiver);
  useEffect(() => {
    if (!focused) return undefined;
    const entry: Receiver = (photos) => receive(photos);
    receivers.add(entry);
    return () => void receivers.delete(entry);
  }, [focused]);
}

export function offerToOpenScreen(photos: PickedPhoto[]): boolean {
  return [...receivers].some((receiver) => receiver(photos));
}
