import { copyLikeness } from './compare/copy';
import { gatherEvidence } from './compare/evidence';
import type { QueryFeatures, SavedFeatures } from './features';
import type { Graphs } from './graphs';

export async function scorePair(graphs: Graphs, query: QueryFeatures, saved: SavedFeatures): Promise<number> {
  const e = await gatherEvidence(graphs, query, saved);
  const alike = Math.max(...query.views.map((_, i) => 5 * e['gist' + i] + Math.log(e['layout' + i] + 0.01)));
  const fitted = 0.98 / (1 + Math.exp(-0.6 * (alike + Math.log(1 + e.fitting) + 1)));
  return Math.min(query.clarity, saved.clarity) * Math.max(fitted, await copyLikeness(graphs, query, saved));
}
