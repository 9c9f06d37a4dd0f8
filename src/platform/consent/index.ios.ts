import {
  getTrackingPermissionsAsync,
  type PermissionResponse,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';

import type { ConsentAnswer, SystemConsent } from './types';

function answerOf({ status, granted }: PermissionResponse): ConsentAnswer | null {
  // iOS shows no prompt, and answers this, while the app is not yet active or another prompt is up.
  if (status === 'undetermined') return null;
  return granted ? 'granted' : 'denied';
}

export const { hasSystemConsent, requestSystemConsent, currentSystemConsent }: SystemConsent = {
  hasSystemConsent: true,
  requestSystemConsent: async () => answerOf(await requestTrackingPermissionsAsync()),
  currentSystemConsent: async () => answerOf(await getTrackingPermissionsAsync()),
};
