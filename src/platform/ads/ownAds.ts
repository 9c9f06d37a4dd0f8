import type { Ads } from './types';

/** The app's own banner: no SDK and no request. */
export const ownAds: Ads = {
  show: async () => ({ source: 'own' }),
  hasPrivacyForm: async () => false,
  showPrivacyForm: async () => {},
};
