import { gatherEvidence, type Evidence } from '@/core/photo/v2/compare/evidence';
import { queryFeatures, savedFeatures, type SavedFeatures } from '@/core/photo/v2/features';
import type { Graphs } from '@/core/photo/v2/graphs';
import { MAX_RESULTS } from '@/core/photo/ranking';
import { scan } from '@/core/photo/v2/scan';
import { VECTOR_LENGTH } from '@/core/photo/v2/sizes';
import { VectorTable } from '@/core/photo/vectorTable';
import type { InferenceSession } from '@/core/ports/inference';
import { setOf, type CollectionItem } from '../collection';
import { embedGraph } from '../graphs/embed';
import { progressLine } from '../progress';
import { openSession } from '../runtime';
import { fitWhitening, type ObservedItem } from './fitWhitening';

export const FOLDS = [0, 1, 2, 3];

/** One query's candidates. */
export interface Trial {
  query: string;
  fold: number;
  pairs: { item: string; right: boolean; evidence: Evidence }[];
}

/** Each set is cut into runs of neighbouring names, which keeps a brand's look-alike cartons in one fold. */
function foldsOf(items: CollectionItem[]): number[] {
  return items.map((item) => {
    const set = items.filter(({ name }) => setOf(name) === setOf(item.name));
    return Math.floor((FOLDS.length * set.indexOf(item)) / set.length);
  });
}

/** For each two folds, an embedding that was fitted on neither. */
async function heldOutEmbeddings(observed: ObservedItem[], folds: number[]): Promise<InferenceSession[][]> {
  const embeddings: InferenceSession[][] = FOLDS.map(() => []);
  const foldPairs = FOLDS.flatMap((a) => FOLDS.slice(a + 1).map((b) => [a, b]));
  const report = progressLine('Fitting held-out whitenings', foldPairs.length);
  for (const [index, [a, b]] of foldPairs.entries()) {
    const whitening = await fitWhitening(observed.filter((_, item) => folds[item] !== a && folds[item] !== b));
    embeddings[a][b] = embeddings[b][a] = await openSession(embedGraph(whitening).encode());
    report(index + 1);
  }
  for (const fold of FOLDS) embeddings[fold][fold] = embeddings[fold][(fold + 1) % FOLDS.length];
  return embeddings;
}

/**
 * Searches the whole collection with every query, comparing each pair under a whitening that has seen neither item.
 * A whitening spreads apart the photos that it has seen, so anything less would understate false matches.
 */
export async function heldOutTrials(
  graphs: Graphs,
  items: CollectionItem[],
  observed: ObservedItem[],
): Promise<Trial[]> {
  const folds = foldsOf(items);
  const embeddings = await heldOutEmbeddings(observed, folds);
  const report = progressLine('Comparing', items.flatMap(({ queries }) => queries).length);
  const trials: Trial[] = [];
  for (const fold of FOLDS) {
    const saved: SavedFeatures[] = [];
    const tables = FOLDS.map(() => new VectorTable(VECTOR_LENGTH));
    for (const [item, seen] of observed.entries()) {
      saved.push(await savedFeatures(embeddings[fold][folds[item]], seen.saved));
      tables[folds[item]].remember([String(item)], new Uint8Array(saved[item].view.vector.buffer));
    }
    for (const [owner, { queries }] of observed.entries()) {
      if (folds[owner] !== fold) continue;
      for (const [index, seen] of queries.entries()) {
        const candidates = [];
        for (const [other, { chunks, imageIds }] of tables.entries()) {
          const query = await queryFeatures(embeddings[fold][other], seen);
          const scores = await scan(graphs, query, chunks);
          candidates.push(...imageIds.map((id, row) => ({ item: Number(id), query, score: scores[row] })));
        }
        const pairs = [];
        const listed = seen.clarity > 0 ? candidates.sort((a, b) => b.score - a.score).slice(0, MAX_RESULTS) : [];
        for (const { item, query } of listed) {
          pairs.push({
            item: items[item].name,
            right: item === owner,
            evidence: await gatherEvidence(graphs, query, saved[item]),
          });
        }
        report(trials.push({ query: items[owner].queries[index], fold, pairs }));
      }
    }
  }
  return trials;
}
