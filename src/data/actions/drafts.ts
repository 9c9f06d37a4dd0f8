import type { ItemDraft } from '@/core/records';

import { validate } from '../schema/validate';
import type { Statement } from '../sqlite/connection';
import type { Store } from '../store';

export function deleteDraft(id: string): Statement {
  return ['DELETE FROM drafts WHERE id = ?', [id]];
}

/** Stores the editor's state, so that it and its photos survive a kill. */
export function keepDraft(store: Store, draft: ItemDraft): Promise<void> {
  return store.write(async (tx) => {
    validate('drafts', draft);
    tx.run(['REPLACE INTO drafts VALUES (?, ?)', [draft.id, JSON.stringify(draft)]]);
  });
}

export function discardDraft(store: Store, id: string): Promise<void> {
  return store.write(async (tx) => tx.run(deleteDraft(id)));
}

export async function getDraft(store: Store, id: string): Promise<ItemDraft | null> {
  const [json] = await store.sql.column<string>('SELECT data FROM drafts WHERE id = ?', [id]);
  return json ? (JSON.parse(json) as ItemDraft) : null;
}

/** The one last changed comes first. */
export async function listDrafts(store: Store): Promise<ItemDraft[]> {
  const drafts = await store.sql.column<string>('SELECT data FROM drafts ORDER BY rowid DESC');
  return drafts.map((json) => JSON.parse(json) as ItemDraft);
}
