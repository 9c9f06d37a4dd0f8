import type { PickedPhoto } from '@/core/ports/imaging';

export interface IncomingShare {
  /** A link, plain text or both. Empty when only photos came. */
  text: string;
  /** The page's title or the message's subject, where the sender gave one. */
  title?: string;
  photos: PickedPhoto[];
}

/** "copied" where there is no share sheet, so that the screen can say where the text went. */
export type ShareOutcome = 'shared' | 'copied' | 'cancelled';

export type ShareText = (content: { title: string; text: string }) => Promise<ShareOutcome>;

/** Calls the handler once for each share, also for the one that started the app. Mount it once. */
export type UseIncomingShares = (handler: (share: IncomingShare) => void) => void;
