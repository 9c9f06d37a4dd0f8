import { randomUUID } from 'node:crypto';

import { phone, systemEvents } from '../phone';
import { permission } from './pickers';

export function listen(name, listener) {
  systemEvents.on(name, listener);
  return { remove: () => systemEvents.off(name, listener) };
}

export const networkState = () => ({
  type: phone.online ? 'WIFI' : 'NONE',
  isConnected: phone.online,
  isInternetReachable: phone.online,
});

export const ExpoNetwork = { getNetworkStateAsync: async () => networkState(), addListener: listen };

export const ExpoCrypto = { randomUUID };

export const ExpoLocalization = {
  getLocales: () => [{ languageCode: phone.language, languageTag: phone.language }],
  addListener: listen,
};

/** After TrackingTransparencyPermissionRequester: the prompt shows once, and later calls give the stored answer. */
export const ExpoTrackingTransparency = {
  async requestPermissionsAsync() {
    if (phone.tracking === 'undetermined') phone.tracking = phone.trackingAnswer;
    return permission(phone.tracking);
  },
};
