import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { MAX_IMAGES } from '@/core/limits';
import type { ItemDraft, StoredPhoto, TreeNode } from '@/core/records';
import { getImages } from '@/data/queries';
import { useStore } from '@/features/app/services';
import { ask } from '@/ui/dialogs';
import { attempt } from '@/ui/feedback';
import { Icon } from '@/ui/Icon';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { LookAlikeSheet } from './LookAlikeSheet';
import { useLookAlike, type LookAlike } from './useLookAlike';

interface Props {
  draft: ItemDraft;
  /** Without it nothing is searched. */
  onGiveTo?: (item: TreeNode) => Promise<void>;
}

const NO_PHOTOS: StoredPhoto[] = [];

/** The line under the strip. It keeps room for a match, so one that arrives late moves nothing unless its words wrap. */
export function LookAlikeSlot({ draft, onGiveTo }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const store = useStore();
  const lookAlike = useLookAlike(onGiveTo ? draft.photos : NO_PHOTOS);
  const title = t`You may already have this`;
  const found = !!lookAlike;
  useEffect(() => void (found && AccessibilityInfo.announceForAccessibility(title)), [found, title]);

  const compare = async (match: LookAlike): Promise<void> => {
    Keyboard.dismiss();
    const { item } = match.hit;
    const fits = (await getImages(store, item.id)).length + draft.photos.length <= MAX_IMAGES;
    const give = await ask<boolean>((answer) => (
      <LookAlikeSheet {...match} draft={draft} fits={fits} onAnswer={answer} />
    ));
    if (give) await onGiveTo?.(item);
  };

  return (
    <View aria-live="polite" style={onGiveTo && styles.slot}>
      {lookAlike ? (
        <Touchable feedback="fade" onPress={() => attempt(() => compare(lookAlike))} style={styles.match}>
          <Photo file={lookAlike.hit.image.thumbFile} style={styles.thumbnail} />
          <View style={styles.words}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {lookAlike.hit.item.name}
            </Text>
          </View>
          <Icon glyph={ChevronRight} color="muted" size={18} />
        </Touchable>
      ) : (
        <Text variant="caption" color="muted" style={styles.hint}>
          {draft.photos.length > 1
            ? t`Drag to reorder. Tap a photo to remove it.`
            : t`More angles help photo search find it.`}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  slot: { minHeight: 38 * textScale + 10 },
  hint: { paddingHorizontal: space.xs },
  match: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 6,
    paddingRight: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  thumbnail: { width: 36, height: 36, borderRadius: radius.sm },
  words: { flex: 1 },
}));
