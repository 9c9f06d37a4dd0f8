import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_IMAGES } from '@/core/limits';
import type { ItemDraft } from '@/core/records';
import { shortPath } from '@/features/nodes/shortPath';
import { Button } from '@/ui/Button';
import { Photo } from '@/ui/Photo';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme';
import { blankDraft, differs } from './drafts';
import type { LookAlike } from './useLookAlike';

interface Props extends LookAlike {
  draft: ItemDraft;
  /** Whether the saved item has room for the draft's photos. */
  fits: boolean;
  onAnswer: (give: boolean) => void;
}

export function LookAlikeSheet({ photo, hit, draft, fits, onAnswer }: Props): ReactElement {
  const { t } = useLingui();
  const hasText = differs({ ...draft, photos: [] }, blankDraft(draft.id, draft.parentId));
  const count = draft.photos.length;
  const footer = (
    <>
      {fits && (
        <Button
          kind="filled"
          label={plural(count, { one: 'Add the photo to that item', other: 'Add the # photos to that item' })}
          onPress={() => onAnswer(true)}
        />
      )}
      <Button kind="quiet" label={t`Keep as a new item`} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Sheet title={t`You may already have this`} onClose={() => onAnswer(false)} footer={footer}>
      <View style={styles.pair}>
        <View style={styles.side}>
          <Photo file={photo.file} style={styles.photo} />
          <Text variant="label">{t`Your new photo`}</Text>
        </View>
        <View style={styles.side}>
          <Photo file={hit.image.file} style={styles.photo} />
          <Text variant="label" numberOfLines={2}>
            {hit.item.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {shortPath(hit.path)}
          </Text>
        </View>
      </View>
      {(!fits || hasText) && (
        <Text variant="detail" color="muted">
          {fits
            ? t`If you add to that item, the text of this draft is discarded.`
            : t`That item has no room: an item can have at most ${MAX_IMAGES} photos.`}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  side: { flex: 1 },
  photo: { width: '100%', aspectRatio: 1, marginBottom: 6, borderRadius: radius.md },
});
