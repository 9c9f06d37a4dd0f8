import type { ItemDraft } from '@/core/records';
import { cleanItemText } from '@/core/text/itemText';

export function blankDraft(id: string, parentId: string): ItemDraft {
  return { ...cleanItemText({}), id, parentId, photos: [] };
}

const contentOf = (draft: ItemDraft): string =>
  JSON.stringify([cleanItemText(draft), draft.photos.map((photo) => photo.id)]);

/** Whether discarding would lose anything. A changed destination or a stray space is no loss. */
export function differs(draft: ItemDraft, saved: ItemDraft): boolean {
  return contentOf(draft) !== contentOf(saved);
}

export function moved<T>(list: readonly T[], from: number, to: number): T[] {
  'worklet';
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
