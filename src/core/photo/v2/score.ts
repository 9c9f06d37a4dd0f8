import { scoreOf } from './calibration';
import { copyLikeness } from './compare/copy';
import { gatherEvidence } from './compare/evidence';
import type { QueryFeatures, SavedFeatures } from './features';
import FITTED from './fitted.json';
import type { Graphs } from './graphs';

/** From 0 to 1, and from these two photos alone. */
export async function scorePair(graphs: Graphs, query: QueryFeatures, saved: SavedFeatures): Promise<number> {
  const evidence = await gatherEvidence(graphs, query, saved);
  const alike = scoreOf(FITTED, evidence);
  return Math.min(query.clarity, saved.clarity) * Math.max(alike, await copyLikeness(graphs, query, saved));
}
