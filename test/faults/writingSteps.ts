import { saveItem } from '@/data/actions/items';
import { moveNodes } from '@/data/actions/move';
import { stagePhoto } from '@/data/actions/photos';
import { beginStaging } from '@/data/actions/staging';
import { emptyTrash, trashNodes } from '@/data/actions/trash';
import { getChildren } from '@/data/queries';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';

import { fakePhoto, newDraft } from '../store';

const LINKS = 40;

/** An endless round of actions, each of which leaves a state that differs from the one before. */
export async function takeStep(store: Store, step: number): Promise<unknown> {
  const { rootId } = await getSettings(store);
  const [group] = await getChildren(store, rootId, 'group', { offset: 0, limit: 1 });
  const save = async (parentId: string) =>
    saveItem(store, newDraft(parentId, `item ${step}`, { photos: [await stagePhoto(store, fakePhoto(step))] }));

  switch (step % 6) {
    case 0: {
      const staging = await beginStaging(store, { mode: 'add', parentId: rootId });
      await staging.add([{ key: 'group', parentKey: null, type: 'group', name: `group ${step}` }]);
      for (let i = 0; i < LINKS; i += 20) {
        const keys = Array.from({ length: 20 }, (_, j) => `link ${i + j}`);
        await staging.add(keys.map((key) => ({ key, parentKey: 'group', type: 'item', name: key, tags: ['link'] })));
      }
      return staging.publish();
    }
    case 1:
    case 2:
      return save(group.id);
    case 3: {
      const [link, item] = await getChildren(store, group.id, 'item', { offset: LINKS - 1, limit: 2 });
      return moveNodes(store, [link.id, item.id], rootId);
    }
    case 4:
      return trashNodes(store, [group.id]);
    default:
      return emptyTrash(store);
  }
}
