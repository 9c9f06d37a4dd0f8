import { useLingui } from '@lingui/react/macro';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo, type ReactElement } from 'react';
import { Linking, Platform, Text as Span, View, type TextProps } from 'react-native';
import { UserError } from '@/core/errors';
import { openableLink, splitLinks } from '@/core/text/links';
import { attempt } from '@/ui/feedback';
import { formatLink } from '@/ui/format';
import { Icon, type Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { addressFor } from './mapLinks';

const GLYPHS: Record<string, Glyph> = { mailto: Mail, tel: Phone, geo: MapPin, maps: MapPin };

function open(href: string): void {
  attempt(() =>
    Linking.openURL(addressFor(href, Platform.OS)).catch(() => {
      throw new UserError(/* i18n */ { id: 'item.noAppForLink', message: 'No app on this device can open that link.' });
    }),
  );
}

/** In a browser a link is a real anchor, which the keyboard, the context menu and a middle click all understand. */
function linkProps(href: string): Pick<TextProps, 'role'> & { onPress?: () => void } {
  if (Platform.OS !== 'web') return { role: 'link', onPress: () => open(href) };
  const anchor = { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return { role: 'link', ...anchor };
}

/** A paragraph whose web, mail, phone and map addresses open. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const parts = useMemo(() => splitLinks(text), [text]);
  return (
    <Text selectable>
      {parts.map((part, index) =>
        part.href ? (
          <Span key={index} {...linkProps(part.href)} style={styles.inline}>
            {part.text}
          </Span>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

/** An item's own link. One that is not safe to open stays text. */
export function LinkCard({ link }: { link: string }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const href = openableLink(link);
  if (!href) {
    return (
      <View style={styles.card}>
        <Icon glyph={Link} color="muted" />
        <Text selectable color="muted" numberOfLines={4} style={styles.address}>
          {link}
        </Text>
      </View>
    );
  }
  const shown = formatLink(link);
  return (
    <Touchable feedback="fade" aria-label={t`Open ${shown}`} {...linkProps(href)} style={styles.card}>
      <Icon glyph={GLYPHS[href.split(':', 1)[0]] ?? Globe} />
      <Text color="accent" numberOfLines={2} style={styles.address}>
        {shown}
      </Text>
      <Icon glyph={ArrowUpRight} color="muted" size={18} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  inline: { color: colors.accent, textDecorationLine: 'underline' },
  card: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  address: { flex: 1, minWidth: 0 },
}));
