import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { keepOwnFrames, SCREEN_CATEGORY, scrubEvent } from './scrub';

export interface Reporter {
  captureException(error: unknown): void;
  recordScreen(name: string): void;
}

/** Those that catch crashes and locate them. The rest record touches, requests, logs and addresses. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'RewriteFrames', 'DebugMeta'];

export function startSentry(): Reporter {
  Sentry.init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    release: `favorites@${Constants.expoConfig?.version}`,
    initialScope: { tags: { os: Platform.OS } },
    sendDefaultPii: false,
    // The native SDKs send breadcrumbs and crashes of their own, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (defaults) => [
      { name: 'OwnFrames', processEvent: keepOwnFrames },
      ...defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    ],
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });
  return {
    captureException: (error) => void Sentry.captureException(error),
    recordScreen: (name) => Sentry.addBreadcrumb({ category: SCREEN_CATEGORY, message: name || 'home' }),
  };
}
