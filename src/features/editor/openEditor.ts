import { router } from 'expo-router';
import type { PickedPhoto } from '@/core/ports/imaging';
import type { ItemDraft } from '@/core/records';
import { keepDraft } from '@/data/actions/drafts';
import type { Store } from '@/data/store';
import { blankDraft, differs } from './drafts';

export type EditorParams = {
  id: string;
  /** The group of a new item, whose blank draft is not stored. */
  group?: string;
  /** Set when the screen behind is not the item's group: saving then shows the item there. */
  reveal?: string;
};

export function editorAddress({ id, group, reveal }: EditorParams): string {
  const query = [group && `group=${encodeURIComponent(group)}`, reveal && 'reveal=1'].filter(Boolean).join('&');
  return `/edit/${encodeURIComponent(id)}${query && `?${query}`}`;
}

export function openEditor(params: EditorParams): void {
  router.push(editorAddress(params));
}

const arriving = new Map<string, PickedPhoto[]>();

/** The photos that were handed to an editor before it opened. Answers once. */
export function takeArrivingPhotos(draftId: string): PickedPhoto[] {
  const photos = arriving.get(draftId) ?? [];
  arriving.delete(draftId);
  return photos;
}

/** Opens at once. The editor then reads the photos, and names those that it cannot. */
export function openEditorWith(draftId: string, groupId: string, photos: PickedPhoto[]): void {
  arriving.set(draftId, photos);
  openEditor({ id: draftId, group: groupId, reveal: '1' });
}

export async function openFilledEditor(
  store: Store,
  groupId: string,
  prefill: Partial<ItemDraft>,
  photos: PickedPhoto[] = [],
): Promise<void> {
  const blank = blankDraft(store.newId(), groupId);
  const draft = { ...blank, ...prefill };
  if (differs(draft, blank)) await keepDraft(store, draft);
  openEditorWith(draft.id, draft.parentId, photos);
}
