import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { defer } from 'rxjs';
import { discardDraft, getDraft, keepDraft } from '@/data/actions/drafts';
import { draftOf } from '@/data/actions/items';
import { getNode } from '@/data/queries';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { MissingScreen } from '@/features/app/MissingScreen';
import { useStore } from '@/features/app/services';
import { storePhoto } from '@/features/photos/storePhoto';
import { Screen } from '@/ui/Screen';
import { useLive } from '@/ui/useLive';
import { blankDraft } from './drafts';
import { DraftSession, type DraftStorage } from './DraftSession';
import { Editor } from './Editor';
import { takeArrivingPhotos, type EditorParams } from './openEditor';

async function openSession(
  store: Store,
  id: string,
  groupId: string | undefined,
): Promise<{ session: DraftSession; isNew: boolean; resumed: boolean } | null> {
  const [node, kept] = await Promise.all([getNode(store, id), getDraft(store, id)]);
  const wanted = node?.parentId ?? kept?.parentId ?? groupId;
  if (!wanted || node?.type === 'group') return null;
  // The group may have been deleted since the draft was left.
  const parentId = (await getNode(store, wanted))?.type === 'group' ? wanted : (await getSettings(store)).rootId;
  const saved = node ? await draftOf(store, id) : blankDraft(id, parentId);
  const storage: DraftStorage = {
    keep: (draft) => keepDraft(store, draft),
    discard: (draftId) => discardDraft(store, draftId),
    storePhoto: (picked) => storePhoto(store, picked),
  };
  const session = new DraftSession(storage, saved, { ...(kept ?? saved), parentId });
  session.addPhotos(takeArrivingPhotos(id));
  return { session, isNew: !node, resumed: !!node && !!kept };
}

export function EditorScreen(): ReactElement {
  const { id, group, reveal } = useLocalSearchParams<EditorParams>();
  const store = useStore();
  const opened = useLive(useMemo(() => defer(() => openSession(store, id, group)), [store, id, group]));
  if (opened === undefined) return <Screen />;
  if (opened === null) return <MissingScreen />;
  return (
    <Editor key={id} {...opened} openedFrom={reveal ? undefined : (group ?? opened.session.state.draft.parentId)} />
  );
}
