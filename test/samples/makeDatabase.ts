// Makes the frozen sample of the current format: `npx tsx test/samples/makeDatabase.ts`. A released one never changes.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

import { SEGMENT_ROWS } from '@/core/text/signature';
import { keepDraft } from '@/data/actions/drafts';
import { saveItem } from '@/data/actions/items';
import { reorderNode } from '@/data/actions/move';
import { createGroup, setLayout } from '@/data/actions/nodes';
import { stagePhoto } from '@/data/actions/photos';
import { beginStaging } from '@/data/actions/staging';
import { trashNodes } from '@/data/actions/trash';
import { saveFeatures } from '@/data/features';
import { FORMAT_VERSION } from '@/data/schema/format';
import { getSettings, updateSettings } from '@/data/settings';
import type { Store } from '@/data/store';

import { drawPicture } from '../../e2e/support/pictures';
import { inScratchFolder, TODAY, withStore } from '../faults/harness';
import { snapshot } from '../faults/snapshot';
import { memoryFiles, newDraft } from '../store';

async function drawnPhoto(store: Store, seed: number) {
  const { buffer } = await drawPicture(seed);
  const [photo, thumbnail] = await Promise.all([96, 32].map((width) => sharp(buffer).resize(width).jpeg().toBuffer()));
  return stagePhoto(store, { photo, thumbnail, width: 96, height: 72 });
}

async function fill(store: Store) {
  const { rootId } = await getSettings(store);
  const travel = await createGroup(store, { parentId: rootId, name: 'Travel' });
  const kyoto = await createGroup(store, { parentId: travel.id, name: '京都' });
  await setLayout(store, kyoto.id, 'grid');
  const photos = [await drawnPhoto(store, 1), await drawnPhoto(store, 2)];
  const text = { description: 'Matcha,\nand an Étagère', link: 'https://example.com/tea', fullText: 'Kept whole' };
  await saveItem(store, newDraft(kyoto.id, 'Tea house 🍵', { ...text, tags: ['want', 'お茶'], photos }));
  await saveFeatures(store, photos[0].id, 2, { vector: new Uint8Array([0, 1, 2]), detail: new Uint8Array([3, 0, 4]) });
  await reorderNode(store, (await saveItem(store, newDraft(kyoto.id, 'マグカップ'))).id, 0);
  await trashNodes(store, [
    (await saveItem(store, newDraft(travel.id, 'Old map', { photos: [await drawnPhoto(store, 3)] }))).id,
  ]);
  await keepDraft(store, newDraft(travel.id, 'Unsaved', { photos: [await drawnPhoto(store, 4)] }));
  await updateSettings(store, { sensitivity: 'loose', language: 'ja', adConsent: 'denied' });

  // Enough rows to fill one segment of the text index, so that the sample holds a signature.
  const staging = await beginStaging(store, { mode: 'add', parentId: rootId });
  const links = Array.from({ length: SEGMENT_ROWS }, (_, i) => `Link ${i}`);
  await staging.add([{ key: 'links', parentKey: null, type: 'group', name: 'Links', origin: 'links' }]);
  await staging.add(links.map((name) => ({ key: name, parentKey: 'links', type: 'item', name })));
  await staging.publish();
  return snapshot(store);
}

void inScratchFolder(async (folder) => {
  const [path, photos] = [join(folder, 'collection.db'), new Map<string, Uint8Array>()];
  const expected = await withStore({ path, files: memoryFiles(photos), now: () => TODAY }, fill);
  const contents = {
    'collection.db': readFileSync(path),
    'expected.json': strToU8(JSON.stringify(expected)),
    ...Object.fromEntries(photos),
  };
  writeFileSync(join(__dirname, `database-${FORMAT_VERSION}.zip`), zipSync(contents, { level: 9 }));
});
