import { expose, releaseProxy, type Remote } from 'comlink';

import type { Candidates, Matcher } from '@/core/photo/matcher';
import { createBasicMatcher } from '@/core/photo/v1/matcher';
import type { FileMatcher, MatcherKind, PhotoQuery } from '@/core/ports/matching';

import { readPixels } from '../imaging/readPixels';
import { overFiles } from './pipeline';

/** What a search needs of the page, which holds the database. */
export interface SearchHost extends Candidates {
  onProgress(done: number, total: number): void;
}

let matcher: FileMatcher;
let currentSearch: AbortController | undefined;

async function loadLearned(): Promise<Matcher> {
  const [{ createLearnedMatcher }, { openGraph }] = await Promise.all([
    import('@/core/photo/v2/matcher'),
    import('./browserGraphs'),
  ]);
  return createLearnedMatcher(openGraph);
}

const api = {
  async open(kind: MatcherKind) {
    matcher = overFiles(kind === 'basic' ? createBasicMatcher() : await loadLearned(), readPixels);
  },
  describe: (file: string) => matcher.describe(file),
  async remember(imageIds: string[], vectors: Uint8Array) {
    await matcher.remember(imageIds, vectors);
    // Frees the page now. Left to the garbage collector, 100,000 vectors are held twice for a long time.
    (vectors.buffer as ArrayBuffer).transfer?.(0);
  },
  forget: (imageIds: string[]) => matcher.forget(imageIds),
  selfTest: () => matcher.selfTest(),
  search(query: PhotoQuery, host: SearchHost) {
    currentSearch = new AbortController();
    const options = {
      signal: currentSearch.signal,
      onProgress: (done: number, total: number) => host.onProgress(done, total),
    };
    return matcher.search(query, host, options).finally(() => (host as unknown as Remote<SearchHost>)[releaseProxy]());
  },
  cancelSearch: () => currentSearch?.abort(),
};

export type MatchingWorker = typeof api;
expose(api);
