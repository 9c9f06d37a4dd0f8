import type { SystemConsent } from './types';

// Android and browsers have no prompt. expo-tracking-transparency answers "granted" there unasked, which is no consent.
export const { hasSystemConsent, requestSystemConsent, currentSystemConsent }: SystemConsent = {
  hasSystemConsent: false,
  requestSystemConsent: async () => null,
  currentSystemConsent: async () => null,
};
