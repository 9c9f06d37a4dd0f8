import type { Collection } from '@/core/backup/contents';
import type { PageText } from '@/core/backup/indexHtml';
import { changedMeanwhile } from '@/core/backup/problems';
import { getNode, getRevision, walkTree } from '../queries';
import { getSettings } from '../settings';
import type { Store } from '../store';

export interface LiveCollection extends Collection {
  /** Differs whenever a backup would. */
  stamp: string;
  /** A walk reads page by page, so a move in the middle of it could drop a node or list it twice. */
  confirmUnchanged(): Promise<void>;
}

export async function liveCollection(store: Store, page: PageText): Promise<LiveCollection> {
  const revision = await getRevision(store);
  const { rootId, sensitivity, language } = await getSettings(store);
  const settings = { sensitivity, language, layout: (await getNode(store, rootId))?.layout ?? 'list' };
  return {
    header: { createdAt: new Date().toISOString(), settings },
    page,
    walk: () => walkTree(store, rootId),
    readFile: (name) => store.files.read(name),
    stamp: JSON.stringify([rootId, revision, settings]),
    async confirmUnchanged() {
      if ((await getRevision(store)) !== revision) throw changedMeanwhile();
    },
  };
}
