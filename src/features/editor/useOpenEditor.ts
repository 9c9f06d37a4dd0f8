import { router } from 'expo-router';
import { useMemo } from 'react';
import type { ItemDraft } from '@/core/records';
import { useStore } from '@/features/app/services';
import { editorAddress, openFilledEditor } from './openEditor';

export interface OpenEditor {
  newItem(parentId: string, prefill?: Partial<ItemDraft>): Promise<void>;
  editItem(itemId: string): Promise<void>;
}

export function useOpenEditor(): OpenEditor {
  const store = useStore();
  return useMemo(
    () => ({
      async newItem(parentId, prefill) {
        if (prefill) await openFilledEditor(store, parentId, prefill);
        else router.push(editorAddress({ id: store.newId(), group: parentId }));
      },
      editItem: async (itemId) => router.push(editorAddress({ id: itemId })),
    }),
    [store],
  );
}
