import { chunks } from '@/core/chunks';

import { Anchor } from '../schema/documents';
import { DROP_EMPTY_SEGMENTS } from '../search/signatureTable';
import { IN_LIST } from '../sqlite/connection';
import { DOCUMENTS_PER_STEP } from '../sqlite/pendingWrites';
import type { Store } from '../store';
import { dropImages, imagesOfItems } from './images';
import { sweepFiles } from './photos';

const PAGES_RETURNED_AT_ONCE = 1000;

/** Empties these groups, taking only nodes that hold nothing, so that no commit leaves an orphan. */
async function deleteChildren(store: Store, groupIds: string[]): Promise<void> {
  for (let more = true; more;) {
    more = await store.write(async (tx) => {
      tx.isOutOfSight = true;
      const nodes = await tx.nodes.select(
        `AS node WHERE parentId ${IN_LIST}
         AND NOT EXISTS (SELECT 1 FROM nodes WHERE parentId = node.id) LIMIT ${DOCUMENTS_PER_STEP}`,
        [JSON.stringify(groupIds)],
      );
      for (const node of nodes) tx.nodes.remove(node.id);
      const withPhotos = nodes.filter((node) => node.thumbFile).map((node) => node.id);
      if (withPhotos.length > 0) await dropImages(tx, await imagesOfItems(tx, withPhotos));
      return nodes.length > 0;
    });
  }
}

async function returnFreePages(store: Store): Promise<void> {
  const [free] = await store.sql.column<number>('PRAGMA freelist_count');
  for (let returned = 0; returned < free; returned += PAGES_RETURNED_AT_ONCE) {
    await store.sql.exec(`PRAGMA incremental_vacuum(${PAGES_RETURNED_AT_ONCE})`);
  }
}

/**
 * Deletes all that hangs on the purging anchor, in small commits and from the leaves up, so that other actions get
 * their turn and a kill leaves a smaller tree to finish later.
 */
export async function finishPurges(store: Store): Promise<void> {
  const waiting = await store.sql.column('SELECT 1 FROM nodes WHERE parentId = ? LIMIT 1', [Anchor.purging]);
  if (waiting.length > 0) {
    const [json] = await store.sql.column<string>(
      `WITH RECURSIVE doomed(id) AS (
         SELECT ? UNION SELECT nodes.id FROM doomed CROSS JOIN nodes ON nodes.parentId = doomed.id AND type = 'group'
       ) SELECT json_group_array(id) FROM doomed`,
      [Anchor.purging],
    );
    const deepestFirst = (JSON.parse(json) as string[]).reverse();
    for (const groupIds of chunks(deepestFirst, DOCUMENTS_PER_STEP)) await deleteChildren(store, groupIds);
    await store.write(async (tx) => tx.run(DROP_EMPTY_SEGMENTS));
    await returnFreePages(store);
  }
  await sweepFiles(store);
}
