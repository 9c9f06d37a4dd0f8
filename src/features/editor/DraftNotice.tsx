import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ItemDraft } from '@/core/records';
import { discardDraft, listDrafts } from '@/data/actions/drafts';
import { useStore } from '@/features/app/services';
import { Button } from '@/ui/Button';
import { attempt } from '@/ui/feedback';
import { briefName } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { space } from '@/ui/theme';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { confirmDiscard } from './confirmDiscard';
import { openEditor } from './openEditor';

/** Offers the draft that a kill or a closed tab left behind. */
export function DraftNotice(): ReactElement | null {
  const { t } = useLingui();
  const store = useStore();
  const visit = useSingleVisit();
  const [draft, setDraft] = useState<ItemDraft>();
  const look = useCallback(async () => setDraft((await listDrafts(store)).at(0)), [store]);
  useFocusEffect(
    useCallback(() => {
      attempt(look);
      return () => setDraft(undefined);
    }, [look]),
  );
  if (!draft) return null;

  const discard = async (): Promise<void> => {
    if (!(await confirmDiscard())) return;
    await discardDraft(store, draft.id);
    await look();
  };
  const name = briefName(draft.name.trim());
  return (
    <Notice
      glyph={PencilLine}
      message={name ? t`You have an unsaved draft of “${name}”.` : t`You have an unsaved draft.`}
      style={styles.notice}
    >
      <Button kind="plain" label={t`Discard`} onPress={() => attempt(discard)} />
      <Button
        kind="plain"
        label={t`Continue`}
        onPress={() => visit(() => openEditor({ id: draft.id, group: draft.parentId, reveal: '1' }))}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginBottom: space.sm } });
