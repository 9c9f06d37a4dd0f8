import { useNetworkState } from 'expo-network';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSettings } from '@/features/app/services';
import { ads } from '@/platform/ads';
import type { Banner } from '@/platform/ads/types';

const onlyOwn = (banner: Banner | null): Banner | null => (banner?.source === 'own' ? banner : null);

/** A new screen starts with the last screen's banner, so that its layout does not jump a moment later. */
let lastOwnBanner: Banner | null = null;

/** Null when offline, after an error, and until the user has answered the consent prompt. */
export function useBanner(): Banner | null {
  const { adConsent } = useSettings();
  const { isConnected } = useNetworkState();
  const focused = useIsFocused();
  const [banner, setBanner] = useState(lastOwnBanner);

  useEffect(() => {
    if (!focused || isConnected === undefined) return undefined;
    let wanted = true;
    const allowed = isConnected && adConsent !== 'unknown';
    const choice = allowed ? ads.show(adConsent === 'granted').catch(() => null) : Promise.resolve(null);
    void choice.then((next) => {
      if (!wanted) return;
      lastOwnBanner = onlyOwn(next);
      setBanner(next);
    });
    return () => {
      wanted = false;
      // A network's banner must not go on loading behind another screen, or under an answer that has changed.
      setBanner(onlyOwn);
    };
  }, [adConsent, isConnected, focused]);

  return banner;
}
