import type { GestureGuard } from './types';

/** On phones an active gesture already cancels presses and scrolling. */
export const gestureGuard: GestureGuard = { begin: () => undefined, end: () => undefined };
