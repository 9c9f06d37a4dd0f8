import { chunks } from '@/core/chunks';

import { Anchor } from '../schema/documents';
import { DROP_EMPTY_SEGMENTS } from '../search/signatureTable';
import { IN_LIST } from '../sqlite/connection';
import type { Store } from '../store';
import { withSubgroups } from '../tree/scope';
import { dropImages, imagesOfItems } from './images';
import { sweepFiles } from './photos';

const NODES_PER_COMMIT = 1000;
const PAGES_RETURNED_AT_ONCE = 1000;

/** Empties these groups, taking only nodes that hold nothing, so that no commit leaves an orphan. */
async function deleteChildren(store: Store, groupIds: string[]): Promise<void> {
  for (let more = true; more;) {
    more = await store.write(async (tx) => {
      tx.isOutOfSight = true;
      const nodes = await tx.nodes.select(
        `AS node WHERE parentId ${IN_LIST}
         AND NOT EXISTS (SELECT 1 FROM nodes WHERE parentId = node.id) LIMIT ${NODES_PER_COMMIT}`,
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
    const doomed = `SELECT json_group_array(id) FROM (${withSubgroups('SELECT ?')})`;
    const [json] = await store.sql.column<string>(doomed, [Anchor.purging]);
    const deepestFirst = (JSON.parse(json) as string[]).reverse();
    for (const groupIds of chunks(deepestFirst, NODES_PER_COMMIT)) await deleteChildren(store, groupIds);
    await store.write(async (tx) => tx.run(DROP_EMPTY_SEGMENTS));
    await returnFreePages(store);
  }
  await sweepFiles(store);
}
