import type { UseDesktopInput } from './types';

export const useDesktopInput: UseDesktopInput = () => undefined;
