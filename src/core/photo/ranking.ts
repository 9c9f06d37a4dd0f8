import { createPacer } from '../task';
import type { Candidates, PhotoMatch } from './matcher';

export const MAX_RESULTS = 50;

const BINS = 4096;
const FIRST_BATCH = 128;
const LARGEST_BATCH = 2048;

/** Yields rows from the best score down, in growing batches, and sorts only as far as the caller reads. */
function* bestFirst(scores: Float32Array): Generator<number[]> {
  // Each bin is a linked list of its rows. Scores are cosines, so the bins span 1 down to -1.
  const head = new Int32Array(BINS).fill(-1);
  const next = new Int32Array(scores.length);
  for (let row = scores.length - 1; row >= 0; row--) {
    const depth = ((1 - scores[row]) * (BINS / 2)) | 0;
    const bin = depth < 0 ? 0 : depth < BINS ? depth : BINS - 1;
    next[row] = head[bin];
    head[bin] = row;
  }
  const byScore = (a: number, b: number) => scores[b] - scores[a];
  let batch: number[] = [];
  let size = FIRST_BATCH;
  for (let bin = 0; bin < BINS; bin++) {
    for (let row = head[bin]; row >= 0; row = next[row]) {
      batch.push(row);
      if (batch.length < LARGEST_BATCH) continue;
      yield batch.sort(byScore);
      batch = [];
    }
    if (batch.length < size) continue;
    yield batch.sort(byScore);
    batch = [];
    size *= 2;
  }
  yield batch.sort(byScore);
}

/** The images that may be listed, best first, until they cover `itemCount` items. `scores` has one for each row. */
export async function shortlist(
  imageIds: readonly (string | null)[],
  scores: Float32Array,
  itemCount: number,
  candidates: Candidates,
  signal?: AbortSignal,
): Promise<PhotoMatch[]> {
  const pace = createPacer(signal);
  const listed: PhotoMatch[] = [];
  const items = new Set<string>();
  for (const batch of bestFirst(scores)) {
    await pace();
    const images = batch.flatMap((row) => {
      const imageId = imageIds[row];
      return imageId ? [{ imageId, score: scores[row] }] : [];
    });
    if (images.length === 0) continue;
    const itemIds = await candidates.itemsOf(images.map(({ imageId }) => imageId));
    for (const [index, itemId] of itemIds.entries()) {
      if (itemId === null) continue;
      listed.push({ ...images[index], itemId });
      if (items.add(itemId).size === itemCount) return listed;
    }
  }
  return listed;
}

/** An item scores as its best image. */
export function bestItems<Match extends PhotoMatch>(matches: Match[]): Match[] {
  const best = new Map<string, Match>();
  for (const match of [...matches].sort((a, b) => b.score - a.score)) {
    if (!best.has(match.itemId)) best.set(match.itemId, match);
  }
  return [...best.values()].slice(0, MAX_RESULTS);
}
