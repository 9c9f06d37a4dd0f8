import type { Session } from './types';

export const { keepState, recallState, leaveNote, readNote }: Session = {
  keepState: (key, state) => sessionStorage.setItem(key, JSON.stringify(state)),
  recallState: (key) => JSON.parse(sessionStorage.getItem(key) ?? 'null') ?? undefined,
  leaveNote: async () => undefined,
  readNote: async () => undefined,
};
