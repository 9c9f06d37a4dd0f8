import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { TreeNode } from '@/core/records';
import { addPhotosToItem, saveItem } from '@/data/actions/items';
import { groupAddress, itemAddress } from '@/features/app/addresses';
import { useSettings, useStore } from '@/features/app/services';
import { Button } from '@/ui/Button';
import { attempt, describeError, showDone } from '@/ui/feedback';
import { briefName } from '@/ui/format';
import { goBack, Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { Destination } from './Destination';
import type { DraftSession } from './DraftSession';
import { editorAddress } from './openEditor';
import { PhotoSection } from './PhotoSection';
import { TextFields, type TextFieldsHandle } from './TextFields';
import { useFieldInView } from './useFieldInView';
import { useLeaving } from './useLeaving';

interface Props {
  session: DraftSession;
  isNew: boolean;
  /** A saved item opened with changes from an earlier visit, which must not pass for the item itself. */
  resumed: boolean;
  /** The group that going back leads to, when that is known. */
  openedFrom?: string;
}

export function Editor({ session, isNew, resumed, openedFrom }: Props): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { rootId } = useSettings();
  const state = useSyncExternalStore(session.subscribe, () => session.state);
  const { draft, keepFailure, closing } = state;
  const [focusName] = useState(isNew && !draft.name);
  const fields = useRef<TextFieldsHandle>(null);
  const { scroller, content, scrollProps, onFieldFocus, onFieldBlur } = useFieldInView();
  const leave = useLeaving(session, session.edited);
  const behind = isNew ? groupAddress(draft.parentId, rootId) : itemAddress(draft.id);

  const save = async (next: () => void): Promise<void> => {
    if (!fields.current?.check()) return;
    // The keyboard would cover the toast of a failed save.
    Keyboard.dismiss();
    if (!(await session.finish((final) => saveItem(store, final)))) return;
    const name = briefName(draft.name.trim());
    showDone(t`Saved “${name}”`);
    leave(next);
  };
  const close = (): void => {
    if (!isNew || openedFrom === draft.parentId) goBack(behind);
    else router.replace(groupAddress(draft.parentId, rootId, draft.id));
  };
  const startAnother = (): void => {
    const reveal = openedFrom === draft.parentId ? undefined : '1';
    router.replace(editorAddress({ id: store.newId(), group: draft.parentId, reveal }));
  };
  const giveTo = async (item: TreeNode): Promise<void> => {
    const [id, name] = [item.id, briefName(item.name)];
    const given = await session.finish((final) => addPhotosToItem(store, id, final.photos, final.id));
    if (!given) return;
    showDone(t`Added to “${name}”`);
    leave(() => router.replace(itemAddress(id)));
  };

  const header = (
    <Header
      title={isNew ? t`New item` : t`Edit item`}
      leading={<IconButton glyph={X} size={24} label={t`Cancel`} onPress={() => goBack(behind)} />}
    >
      <Button kind="filled" label={t`Save`} onPress={() => attempt(() => save(close))} style={styles.save} />
    </Header>
  );
  const cause = keepFailure ? describeError(keepFailure) : null;

  return (
    <Screen header={header}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View ref={content} aria-busy={closing} style={[styles.form, closing && styles.closing]}>
          {resumed && (
            <Notice
              glyph={PencilLine}
              message={t`These are your unsaved changes from earlier. Cancel returns to the saved item.`}
            />
          )}
          <PhotoSection session={session} state={state} onGiveTo={isNew ? giveTo : undefined} />
          <TextFields
            ref={fields}
            draft={draft}
            autoFocus={focusName}
            onChange={(patch) => session.change(patch)}
            onFocus={onFieldFocus}
            onBlur={onFieldBlur}
          />
          {isNew && (
            <>
              <Destination groupId={draft.parentId} onChange={(parentId) => session.change({ parentId })} />
              <Button label={t`Save and add another`} onPress={() => attempt(() => save(startAnother))} />
            </>
          )}
          {cause && <Notice problem glyph={TriangleAlert} message={t`This draft is not stored yet. ${cause}`} />}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: 10, marginVertical: 6 },
  form: { gap: space.lg, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  closing: { pointerEvents: 'none' },
});
