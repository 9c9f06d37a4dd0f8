import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Favorites',
  slug: 'favorites',
  scheme: 'favorites',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: { bundleIdentifier: 'com.example.favorites', supportsTablet: true },
  android: {
    package: 'com.example.favorites',
    allowBackup: false,
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    ['expo-router', { root: './app', asyncRoutes: { web: true }, sitemap: false }],
    ['expo-image-picker', { microphonePermission: false }],
  ],
};

export default config;
