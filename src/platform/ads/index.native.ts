import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAdMobAds } from './adMob';
import { ownAds } from './ownAds';
import type { Ads } from './types';

// Read from the config that was built into the binary, so it is set exactly where the SDK was linked.
const unitId: string | undefined = Constants.expoConfig?.extra?.bannerUnitIds?.[Platform.OS];

export const ads: Ads = unitId ? createAdMobAds(unitId) : ownAds;
