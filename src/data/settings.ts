import { map, type Observable } from 'rxjs';

import type { Settings } from '@/core/records';
import { databaseDamaged } from '@/core/storageErrors';

import { SETTINGS_ID, toSettings, type SettingsDocument } from './schema/documents';
import type { Store } from './store';
import type { Transaction } from './transaction';
import { whileOpen } from './watch';

function present(settings: SettingsDocument | null | undefined): SettingsDocument {
  if (!settings) throw databaseDamaged();
  return settings;
}

export async function getSettings(store: Store): Promise<Settings> {
  return toSettings(present((await store.db.settings.findOne(SETTINGS_ID).exec())?.toJSON()));
}

export function watchSettings(store: Store): Observable<Settings> {
  const document$ = store.db.settings.findOne(SETTINGS_ID).$;
  return whileOpen(store, document$.pipe(map((document) => toSettings(present(document?.toJSON())))));
}

/** Changes settings as part of a larger action, and returns them as they were. */
export async function patchSettings(tx: Transaction, patch: Partial<Settings>): Promise<Settings> {
  const before = present(await tx.settings.get(SETTINGS_ID));
  const changed = Object.entries(patch).filter(
    ([name, value]) => value !== undefined && value !== before[name as keyof Settings],
  );
  if (changed.length > 0) tx.settings.put({ ...before, ...Object.fromEntries(changed) });
  return toSettings(before);
}

/** Only a restore changes the root. */
export async function updateSettings(store: Store, patch: Partial<Omit<Settings, 'rootId'>>): Promise<void> {
  await store.write((tx) => patchSettings(tx, { ...patch, rootId: undefined }));
}
