export interface Session {
  /** Holds a screen's state while the app runs, and across a browser tab's reloads. It never reaches the history. */
  keepState(key: string, state: unknown): void;
  recallState<T>(key: string): T | undefined;
  /** One note that outlives the process, for Android, which may kill the app while its camera is open. */
  leaveNote(note: unknown): Promise<void>;
  readNote<T>(): Promise<T | undefined>;
}
