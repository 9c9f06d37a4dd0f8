import { finishPurges } from './actions/purge';
import { dropAbandonedStaging } from './actions/staging';
import { expireTrash } from './actions/trash';
import type { Store } from './store';

/** Run after each start: expires the trash, and finishes whatever a kill interrupted. It reads only what it deletes. */
export async function runUpkeep(store: Store): Promise<void> {
  await expireTrash(store);
  await dropAbandonedStaging(store);
  await finishPurges(store);
}
