import { readCommitSize, weightOf } from '../commitSize';
import { Anchor } from '../schema/documents';
import { DROP_EMPTY_SEGMENTS } from '../search/signatureTable';
import { DOCUMENTS_PER_STEP } from '../sqlite/pendingWrites';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import { hasChildren, readIds } from '../tree/children';
import { withSubgroups } from '../tree/scope';
import { dropImages, imagesOfItems } from './images';
import { sweepFiles } from './photos';

const PAGES_RETURNED_AT_ONCE = 1000;
const DOOMED_PARENTS = withSubgroups(`VALUES ('${Anchor.purging}')`);

/** Deletes as many of `ids` from `start` on as one commit should hold, and returns where the next one starts. */
async function deleteSome(tx: Transaction, ids: string[], start: number, doomedParents: Set<string>): Promise<number> {
  tx.isOutOfSight = true;
  let next = start;
  for (let room = await readCommitSize(tx.sql); room > 0 && next < ids.length; next += DOCUMENTS_PER_STEP) {
    const listed = await tx.nodes.getAll(ids.slice(next, next + DOCUMENTS_PER_STEP));
    // Saving an item that was still open in the editor takes it back.
    const nodes = listed.filter((node) => doomedParents.has(node.parentId));
    for (const node of nodes) {
      tx.nodes.remove(node.id);
      room -= weightOf(node.fullText) + (node.type === 'item' ? node.contents.photos : 0);
    }
    const withPhotos = nodes.filter((node) => node.thumbFile).map((node) => node.id);
    if (withPhotos.length > 0) await dropImages(tx, await imagesOfItems(tx, withPhotos));
  }
  return next;
}

/** Items go first, in the order in which they lie in the file, and then groups from the deepest up. */
async function deleteDoomed(store: Store): Promise<void> {
  const parents = await readIds(store.sql, DOOMED_PARENTS);
  const items = await readIds(
    store.sql,
    `SELECT id FROM nodes WHERE parentId IN (${DOOMED_PARENTS}) AND type = 'item' ORDER BY rowid`,
  );
  const doomedParents = new Set(parents);
  const ids = items.concat(parents.reverse());
  for (let next = 0; next < ids.length;) {
    const start = next;
    next = await store.write((tx) => deleteSome(tx, ids, start, doomedParents));
  }
}

async function returnFreePages(store: Store): Promise<void> {
  const [free] = await store.sql.column<number>('PRAGMA freelist_count');
  for (let returned = 0; returned < free; returned += PAGES_RETURNED_AT_ONCE) {
    await store.sql.exec(`PRAGMA incremental_vacuum(${PAGES_RETURNED_AT_ONCE})`);
  }
}

/**
 * Deletes all that hangs on the purging anchor, in several commits and from the leaves up, so that other actions get
 * their turn and a kill leaves a smaller tree to finish later.
 */
export async function finishPurges(store: Store): Promise<void> {
  if (await hasChildren(store.sql, Anchor.purging)) {
    await deleteDoomed(store);
    await store.write(async (tx) => tx.run(DROP_EMPTY_SEGMENTS));
    await returnFreePages(store);
  }
  await sweepFiles(store);
}
