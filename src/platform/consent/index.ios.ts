import { type PermissionResponse, requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Linking } from 'react-native';

import type { ConsentAnswer, SystemConsent } from './types';

function answerOf({ status, granted }: PermissionResponse): ConsentAnswer | null {
  // iOS shows no prompt, and answers this, while the app is not yet active or another prompt is up.
  if (status === 'undetermined') return null;
  return granted ? 'granted' : 'denied';
}

export const { hasSystemConsent, requestSystemConsent, openSystemAdSettings }: SystemConsent = {
  hasSystemConsent: true,
  requestSystemConsent: async () => answerOf(await requestTrackingPermissionsAsync()),
  openSystemAdSettings: () => Linking.openSettings(),
};
