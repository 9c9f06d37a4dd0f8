export interface DesktopHandlers {
  /** Says whether it used the key. */
  onKey(key: string): boolean;
  /** `x` and `y` are measured from the middle of the window. */
  onWheel(delta: number, x: number, y: number): void;
}

/** Gives a full-screen view the window's keys and mouse wheel while it is `active`. Phones have neither. */
export type UseDesktopInput = (active: boolean, handlers: DesktopHandlers) => void;
