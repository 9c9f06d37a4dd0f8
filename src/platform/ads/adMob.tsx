import type { ReactElement } from 'react';

import type { Ads, NetworkBannerProps } from './types';

// Importing the library throws where its SDK is not linked.
const loadSdk = (): Promise<typeof import('react-native-google-mobile-ads')> =>
  import('react-native-google-mobile-ads');

/** A first purpose of "0" in the IAB's consent string refuses storage on the device, which every network ad needs. */
async function mayRequestAds(): Promise<boolean> {
  const { AdsConsent } = await loadSdk();
  if (!(await AdsConsent.getConsentInfo()).canRequestAds) return false;
  return !(await AdsConsent.getGdprApplies()) || (await AdsConsent.getPurposeConsents()).startsWith('1');
}

export function createAdMobAds(unitId: string): Ads {
  let consentStep: Promise<unknown> | null = null;

  /** Once a run, however many banners ask. A failed step is tried again by the next. */
  function gatherConsent(): Promise<unknown> {
    consentStep ??= loadSdk()
      .then(({ AdsConsent }) => AdsConsent.gatherConsent())
      .catch((error: unknown) => {
        consentStep = null;
        throw error;
      });
    return consentStep;
  }

  return {
    async show(personalized) {
      await gatherConsent();
      if (!(await mayRequestAds())) return { source: 'own' };
      const { BannerAd, BannerAdSize, MobileAds } = await loadSdk();
      await MobileAds().initialize();
      const requestOptions = { requestNonPersonalizedAdsOnly: !personalized };
      const View = ({ onLoad, onError }: NetworkBannerProps): ReactElement => (
        <BannerAd
          unitId={unitId}
          size={BannerAdSize.BANNER}
          requestOptions={requestOptions}
          onAdLoaded={onLoad}
          onAdFailedToLoad={onError}
        />
      );
      return { source: 'network', View };
    },

    async hasPrivacyForm() {
      const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus } = await loadSdk();
      const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
      return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },

    async showPrivacyForm() {
      const { AdsConsent } = await loadSdk();
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}
