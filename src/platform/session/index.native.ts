import { File, Paths } from 'expo-file-system';
import type { Session } from './types';

const states = new Map<string, unknown>();
const noteFile = (): File => new File(Paths.cache, 'note.json');

export const { keepState, recallState, leaveNote, readNote }: Session = {
  keepState: (key, state) => void states.set(key, state),
  recallState: <T>(key: string) => states.get(key) as T | undefined,
  leaveNote: async (note) => noteFile().write(JSON.stringify(note)),
  readNote: async () => (noteFile().exists ? JSON.parse(await noteFile().text()) : undefined),
};
