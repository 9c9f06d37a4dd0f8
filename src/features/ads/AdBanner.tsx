import { useLingui } from '@lingui/react/macro';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NetworkBannerProps } from '@/platform/ads/types';
import { Text } from '@/ui/Text';
import { makeStyles, space } from '@/ui/theme';
import { useBanner } from './useBanner';

/** `inert` lets touches pass, so that a drag which ends on the banner opens no ad. */
export function AdBanner({ inert }: { inert?: boolean }): ReactElement | null {
  const styles = useStyles();
  const banner = useBanner();
  if (!banner) return null;
  return (
    <View testID="ad-banner" style={inert && styles.inert}>
      {banner.source === 'own' ? <OwnBanner /> : <NetworkBanner Ad={banner.View} />}
    </View>
  );
}

function OwnBanner(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={[styles.strip, styles.own]}>
      <Text variant="caption" color="muted" style={styles.badge}>{t`Ad`}</Text>
      <Text variant="caption" color="muted" style={styles.words}>
        {t`Favorites finds your things from a photo.`}
      </Text>
    </View>
  );
}

/** Takes no room until an ad has loaded, and none after a failure. */
function NetworkBanner({ Ad }: { Ad: ComponentType<NetworkBannerProps> }): ReactElement | null {
  const styles = useStyles();
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (state === 'failed') return null;
  return (
    <View style={state === 'loaded' && styles.strip}>
      <Ad onLoad={() => setState('loaded')} onError={() => setState('failed')} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  inert: { pointerEvents: 'none' },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  own: { minHeight: 40, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  badge: {
    flexShrink: 0,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: 6,
    fontWeight: '600',
  },
  words: { flexShrink: 1 },
}));
