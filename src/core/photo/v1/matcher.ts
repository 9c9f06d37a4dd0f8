import { createPacer } from '../../task';
import type { Matcher } from '../matcher';
import { bestItems, MAX_RESULTS, shortlist } from '../ranking';
import { ROWS_PER_CHUNK, VectorTable } from '../vectorTable';
import { DESCRIPTOR_LENGTH, gradientHistograms, normalizedGray, quarterTurn } from './descriptor';

function bestCosine(turns: Float32Array[], vectors: Float32Array, row: number): number {
  const start = row * DESCRIPTOR_LENGTH;
  let best = 0;
  for (const turn of turns) {
    let cosine = 0;
    for (let i = 0; i < DESCRIPTOR_LENGTH; i++) cosine += turn[i] * vectors[start + i];
    best = Math.max(best, cosine);
  }
  return Math.min(1, best);
}

/**
 * Version 1 needs no model. It turns the query four ways and stores one descriptor, which gives the same four cosines
 * as storing four, in a quarter of the memory.
 */
export function createBasicMatcher(): Matcher {
  const table = new VectorTable(DESCRIPTOR_LENGTH * Float32Array.BYTES_PER_ELEMENT);
  return {
    inputEdge: 128,
    describe: async (photo) => ({
      vector: new Uint8Array(gradientHistograms(normalizedGray(photo)).buffer),
      detail: new Uint8Array(),
    }),
    remember: (imageIds, vectors) => table.remember(imageIds, vectors),
    forget: (imageIds) => table.forget(imageIds),

    async search(photo, candidates, { signal, onProgress } = {}) {
      const pace = createPacer(signal);
      const turns: Float32Array[] = [];
      for (let gray = normalizedGray(photo); turns.length < 4; gray = quarterTurn(gray)) {
        await pace();
        turns.push(gradientHistograms(gray));
      }
      const imageIds = [...table.imageIds];
      const scores = new Float32Array(imageIds.length);
      for (let start = 0; start < scores.length; start += ROWS_PER_CHUNK) {
        const vectors = new Float32Array(table.chunks[start / ROWS_PER_CHUNK].buffer);
        const end = Math.min(scores.length, start + ROWS_PER_CHUNK);
        for (let row = start; row < end; row++) scores[row] = bestCosine(turns, vectors, row - start);
        onProgress?.(end, scores.length);
        await pace();
      }
      // A row that changed hands during the scan may have been scored for either photo.
      const unchanged = imageIds.map((imageId, row) => (imageId === table.imageIds[row] ? imageId : null));
      return bestItems(await shortlist(unchanged, scores, MAX_RESULTS, candidates, signal));
    },
  };
}
