import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { attempt } from '@/ui/feedback';
import { confirmDiscard } from './confirmDiscard';
import type { DraftSession } from './DraftSession';

/**
 * Asks before Cancel, Back or the back gesture drops changes. Returns a function that navigates without asking, for
 * when the draft has ended.
 */
export function useLeaving(session: DraftSession, edited: boolean): (navigate: () => void) => void {
  const [left, setLeft] = useState(false);
  const asking = useRef(false);

  const ask = async (repeat: () => void): Promise<void> => {
    if (asking.current || session.state.closing) return;
    asking.current = true;
    Keyboard.dismiss();
    const agreed = await confirmDiscard();
    asking.current = false;
    if (!agreed) return;
    await session.discard();
    setLeft(true);
    repeat();
  };
  const allowLeaving = usePreventRemove(edited && !left, ({ repeat }) => attempt(() => ask(repeat)));

  return (navigate) => {
    setLeft(true);
    allowLeaving();
    navigate();
  };
}
