// The SDK is replaced at its JavaScript interface, after the types and sources of react-native-google-mobile-ads.
import { act, render, screen } from '@testing-library/react-native';

import { AdBanner } from '@/features/ads/AdBanner';
import { SettingsContext } from '@/features/app/services';

import { phone } from './phone';

const mockGoogle = { gdpr: false, purposes: '', canRequestAds: true, formFails: false, calls: [] };

jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: {
    async gatherConsent() {
      mockGoogle.calls.push('consent');
      if (mockGoogle.formFails) throw new Error('consent-update-failed');
    },
    getConsentInfo: async () => ({ canRequestAds: mockGoogle.canRequestAds }),
    getGdprApplies: async () => mockGoogle.gdpr,
    getPurposeConsents: async () => mockGoogle.purposes,
  },
  MobileAds: () => ({ initialize: async () => mockGoogle.calls.push('initialize') }),
  BannerAd: (props) => jest.requireActual('react').createElement('BannerAd', { ...props, testID: 'admob' }),
  BannerAdSize: { BANNER: 'BANNER' },
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { bannerUnitIds: { ios: 'unit/ios', android: 'unit/android' } } },
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@lingui/react', () => ({
  useLingui: () => ({ _: ({ message }) => message, i18n: { _: ({ message }) => message } }),
}));

const banner = (adConsent, inert = false) => (
  <SettingsContext value={{ adConsent }}>
    <AdBanner inert={inert} />
  </SettingsContext>
);

async function show(...props) {
  await render(banner(...props));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

beforeEach(
  () => void Object.assign(mockGoogle, { gdpr: false, purposes: '', canRequestAds: true, formFails: false, calls: [] }),
);

// The consent step runs once a run, so the order of the first three tests matters.
it.each([
  ['before the user has answered', 'unknown', true],
  ['offline', 'granted', false],
])('leaves the SDK alone %s', async (_, adConsent, online) => {
  phone.online = online;
  await show(adConsent);
  expect([screen.toJSON(), mockGoogle.calls]).toEqual([null, []]);
});

it('shows nothing, and starts nothing, when Google’s consent step fails', async () => {
  mockGoogle.formFails = true;
  await show('granted');
  expect([screen.toJSON(), mockGoogle.calls]).toEqual([null, ['consent']]);
});

it('asks for consent first, and for personalized ads only while they are allowed', async () => {
  await show('granted');
  expect(mockGoogle.calls).toEqual(['consent', 'initialize']);
  const request = (requestNonPersonalizedAdsOnly) => ({
    unitId: `unit/${process.env.EXPO_OS}`,
    requestOptions: { requestNonPersonalizedAdsOnly },
  });
  expect(screen.getByTestId('admob').props).toMatchObject(request(false));

  await screen.rerender(banner('denied'));
  expect((await screen.findByTestId('admob')).props).toMatchObject(request(true));
});

it('ignores touches during a drag, and leaves when the ad fails to load', async () => {
  await show('denied', true);
  expect(screen.getByTestId('ad-banner')).toHaveStyle({ pointerEvents: 'none' });
  await act(() => screen.getByTestId('admob').props.onAdFailedToLoad(new Error('no-fill')));
  expect(screen.getByTestId('ad-banner')).toBeEmptyElement();
});

it.each([{ canRequestAds: false }, { gdpr: true, purposes: '0000000000' }])(
  'shows the app’s own banner after a refusal: %j',
  async (refusal) => {
    Object.assign(mockGoogle, refusal);
    await show('granted');
    expect(screen.getByText('Ad')).toBeOnTheScreen();
    expect(mockGoogle.calls).not.toContain('initialize');
  },
);
