import { Linking, Platform } from 'react-native';

import type { SystemConsent } from './types';

/** The page for the advertising id comes with Google Play services, which some phones lack. */
const openAndroidAdSettings = (): Promise<void> =>
  Linking.sendIntent('com.google.android.gms.settings.ADS_PRIVACY').catch(() =>
    Linking.sendIntent('android.settings.PRIVACY_SETTINGS'),
  );

// Android and browsers have no prompt. expo-tracking-transparency answers "granted" there unasked, which is no consent.
export const { hasSystemConsent, requestSystemConsent, openSystemAdSettings }: SystemConsent = {
  hasSystemConsent: false,
  requestSystemConsent: async () => null,
  openSystemAdSettings: Platform.OS === 'android' ? openAndroidAdSettings : null,
};
