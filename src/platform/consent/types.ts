export type ConsentAnswer = 'granted' | 'denied';

export interface SystemConsent {
  /** False where the app has to ask by itself. */
  hasSystemConsent: boolean;
  /** Shows the system's prompt, unless it was answered before. Null where there is no prompt or it gave no answer. */
  requestSystemConsent(): Promise<ConsentAnswer | null>;
  /** The answer that the system holds now, which the user can change in its settings. Never prompts. */
  currentSystemConsent(): Promise<ConsentAnswer | null>;
}
