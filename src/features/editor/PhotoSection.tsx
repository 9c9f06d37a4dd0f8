import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { UserError } from '@/core/errors';
import { MAX_IMAGES } from '@/core/limits';
import type { TreeNode } from '@/core/records';
import { askForPhotos } from '@/features/photos/askForPhotos';
import { usePhotoReceiver } from '@/features/photos/photoReceiver';
import { attempt, describeError } from '@/ui/feedback';
import { offer } from '@/ui/menu';
import { Notice } from '@/ui/Notice';
import { space } from '@/ui/theme';
import { moved } from './drafts';
import type { DraftSession, DraftState } from './DraftSession';
import { LookAlikeSlot } from './LookAlikeSlot';
import { PhotoStrip } from './PhotoStrip';

interface Props {
  session: DraftSession;
  state: DraftState;
  /** For a new item: hands its photos to a saved item that looks the same. */
  onGiveTo?: (item: TreeNode) => Promise<void>;
}

const tooManyPhotos = (count: number): UserError =>
  new UserError(
    /* i18n */ {
      id: 'editor.photosLeftOut',
      message:
        'An item can have at most {limit} photos, so {count, plural, one {the last one was} other {the last # were}} not added.',
      values: { limit: MAX_IMAGES, count },
    },
  );

export function PhotoSection({ session, state, onGiveTo }: Props): ReactElement {
  const { t } = useLingui();
  const { draft, incoming, refusals } = state;
  const count = draft.photos.length;

  // More than fit go on to become items of their own.
  usePhotoReceiver((photos) => {
    if (photos.length > session.room) return false;
    session.addPhotos(photos);
    return true;
  });

  const add = async (): Promise<void> => {
    await session.flush();
    const errand = { kind: 'draft', draftId: draft.id, groupId: draft.parentId } as const;
    const { photos, leftOut } = await askForPhotos(t`Add photo`, session.room, errand);
    if (photos.length === 0) return;
    const fitting = photos.slice(0, session.room);
    const over = leftOut + photos.length - fitting.length;
    session.addPhotos(fitting);
    if (over > 0) session.refuse(tooManyPhotos(over));
  };

  const move = (from: number, to: number): void => {
    if (to < 0 || to >= count || to === from) return;
    session.change({ photos: moved(session.state.draft.photos, from, to) });
    const position = to + 1;
    AccessibilityInfo.announceForAccessibility(t`Photo ${position} of ${count}`);
  };

  const showOptions = (index: number): Promise<void> => {
    Keyboard.dismiss();
    const position = index + 1;
    const remove = (): void => session.change({ photos: session.state.draft.photos.filter((_, at) => at !== index) });
    return offer(t`Photo ${position} of ${count}`, [
      index > 1 && { label: t`Move to the front`, glyph: ArrowLeftToLine, value: () => move(index, 0) },
      index > 0 && { label: t`Move earlier`, glyph: ArrowLeft, value: () => move(index, index - 1) },
      position < count && { label: t`Move later`, glyph: ArrowRight, value: () => move(index, index + 1) },
      { label: t`Remove photo`, glyph: Trash, danger: true, value: remove },
    ]);
  };

  return (
    <View style={styles.section}>
      <PhotoStrip
        photos={draft.photos}
        incoming={incoming}
        onAdd={() => attempt(add)}
        onMove={move}
        onPress={(index) => attempt(() => showOptions(index))}
      />
      {refusals.length > 0 && <Notice problem glyph={ImageOff} message={refusals.map(describeError).join('\n')} />}
      {count + incoming > 0 && <LookAlikeSlot draft={draft} onGiveTo={onGiveTo} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
