import type { ExpoConfig } from 'expo/config';

import admob from './admob.json';
import { version } from './package.json';

/** Replace this with an id of your own before the first store build. It can never change afterwards. */
const APP_ID = 'com.example.favorites';

const ACCENT = '#00705F';
const GROUND = { light: '#FFFFFF', dark: '#0E1110' };
const MAX_SHARED_PHOTOS = 200;
const icon = (name: string): string => `./assets/icons/${name}.png`;

const NAMES = { en: 'Favorites', ja: 'お気に入り' };
const REASONS = {
  en: {
    NSCameraUsageDescription:
      'Take photos of your things, to save them or to search for them. They stay on this device.',
    NSPhotoLibraryUsageDescription: 'Choose photos to save with an item or to search with. They stay on this device.',
    NSUserTrackingUsageDescription:
      'This lets ads be personalized. Ads show either way, and your collection is never used for them.',
  },
  ja: {
    NSCameraUsageDescription:
      'アイテムの写真を撮影したり、写真で検索したりするために使います。写真は端末の外に送信されません。',
    NSPhotoLibraryUsageDescription:
      'アイテムに追加する写真や、検索に使う写真を選ぶために使います。写真は端末の外に送信されません。',
    NSUserTrackingUsageDescription:
      '広告のパーソナライズに使います。どちらを選んでも広告は表示され、コレクションの内容が広告に使われることはありません。',
  },
};

/** Expo's template and the libraries ask for these, and the app uses none. The system's pickers need no permission. */
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'ACCESS_WIFI_STATE',
].map((name) => `android.permission.${name}`);

/** Apple's reason codes for the "required reason" calls of React Native, SQLite and the file and share libraries. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const CRASH_DATA = {
  NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
};

/** A malformed app id crashes Google's SDK at launch, so it has to stop the build. */
function hasAds(platform: 'ios' | 'android'): boolean {
  const { appId, bannerUnitId } = admob[platform];
  if (!appId && !bannerUnitId) return false;
  if (/^ca-app-pub-\d+~\d+$/.test(appId) && /^ca-app-pub-\d+\/\d+$/.test(bannerUnitId)) return true;
  throw new Error(`admob.json: ${platform} needs both an appId (ca-app-pub-…~…) and a bannerUnitId (ca-app-pub-…/…).`);
}

const ads = { ios: hasAds('ios'), android: hasAds('android') };
const adMobPlugin: [string, object] = [
  'react-native-google-mobile-ads',
  {
    iosAppId: admob.ios.appId || undefined,
    androidAppId: admob.android.appId || undefined,
    // Otherwise the SDK starts measuring before the user has answered.
    delayAppMeasurementInit: true,
    skAdNetworkItems: ads.ios ? ['cstr6suwn9.skadnetwork'] : undefined,
  },
];

const localized = (language: 'en' | 'ja'): object => ({
  ios: { CFBundleDisplayName: NAMES[language], ...REASONS[language] },
  android: { app_name: NAMES[language] },
});

const config: ExpoConfig = {
  name: NAMES.en,
  slug: 'favorites',
  scheme: 'favorites',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT,
  icon: icon('icon'),
  locales: { en: localized('en'), ja: localized('ja') },
  extra: { bannerUnitIds: { ios: admob.ios.bannerUnitId, android: admob.android.bannerUnitId } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: { light: icon('icon'), dark: icon('icon-dark'), tinted: icon('icon-tinted') },
    config: { usesNonExemptEncryption: false },
    infoPlist: REASONS.en,
    privacyManifests: {
      // Google's SDK, where it is linked, declares its own tracking in its own manifest.
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: process.env.EXPO_PUBLIC_SENTRY_DSN ? [CRASH_DATA] : [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: icon('adaptive'), monochromeImage: icon('adaptive'), backgroundColor: ACCENT },
    allowBackup: false,
    blockedPermissions: ads.android
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'com.google.android.gms.permission.AD_ID'],
  },
  web: { output: 'single', favicon: icon('favicon') },
  plugins: [
    // No async routes: React holds each lazily loaded screen back for 300 ms, far longer than it takes to load them all.
    ['expo-router', { root: './app', asyncRoutes: false, sitemap: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-localization',
      { supportedLocales: ['en', 'ja'], supportsRTL: false, allowDynamicLocaleChangesAndroid: true },
    ],
    [
      'expo-splash-screen',
      {
        image: icon('splash'),
        imageWidth: 112,
        backgroundColor: GROUND.light,
        dark: { image: icon('splash-dark'), backgroundColor: GROUND.dark },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Before Android 10, expo-image-picker opens the camera only with write access to all shared storage.
          minSdkVersion: 29,
          extraProguardRules: [
            '-keep class ai.onnxruntime.** { *; }',
            ...(ads.android ? ['-keep class com.google.android.gms.internal.consent_sdk.** { *; }'] : []),
          ].join('\n'),
        },
      },
    ],
    './plugins/withShareExtensionDetails.ts',
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MAX_SHARED_PHOTOS,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', 'image/*'],
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
    './plugins/withoutCloudBackup.ts',
    './plugins/withAdSettingsQuery.ts',
    ...(ads.ios || ads.android ? [adMobPlugin] : []),
  ],
};

export default config;
