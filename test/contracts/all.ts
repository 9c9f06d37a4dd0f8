import { ads } from '@/platform/ads';
import { requestSystemConsent } from '@/platform/consent';
import { useTextScale } from '@/platform/textScale';

import { exchangeContracts } from './exchange';
import { photoContracts } from './photos';
import { storageContracts } from './storage';
import type { Contract } from './types';

/** test/phone/contracts.test.ts runs these on both phones' versions, and e2e/contracts.spec.ts on the web's. */
export const contracts: Contract[] = [
  ...storageContracts,
  ...photoContracts,
  ...exchangeContracts,
  {
    title: 'ads: shows the app’s own banner, for either answer, when no network is configured',
    observe: async () => [await ads.show(true), await ads.show(false), await ads.hasPrivacyForm()],
    expected: [{ source: 'own' }, { source: 'own' }, false],
  },
  {
    title: 'consent: is never granted without the user',
    observe: async () => (await requestSystemConsent()) === 'granted',
    expected: false,
  },
  {
    title: 'textScale: leaves text alone at the normal size',
    observe: async (device) => (await device.mount(useTextScale))(),
    expected: { wanted: 1, applied: 1 },
  },
];
