export type ConsentAnswer = 'granted' | 'denied';

export interface SystemConsent {
  /** False where the app has to ask by itself. */
  hasSystemConsent: boolean;
  /** Prompts the first time, and later gives the answer that the system holds. Null where there is no prompt or it gave no answer. */
  requestSystemConsent(): Promise<ConsentAnswer | null>;
  /** Null where the system has no such page, as in a browser. */
  openSystemAdSettings: (() => Promise<void>) | null;
}
