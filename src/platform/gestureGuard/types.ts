/** Keeps the platform's own reactions to a pointer out of a gesture that the app is handling. */
export interface GestureGuard {
  begin(): void;
  end(): void;
}
