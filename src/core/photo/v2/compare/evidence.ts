import type { QueryFeatures, SavedFeatures } from '../features';
import type { Graphs } from '../graphs';
import { dot } from '../numbers';
import { GIST_LENGTH, INT8_SCALE } from '../sizes';
import { compareKeypoints } from './keypoints';
import { agreementOf, overlay, refine } from './overlay';
import { comparePatches } from './patches';

export type Evidence = Record<string, number>;

export async function gatherEvidence(graphs: Graphs, query: QueryFeatures, saved: SavedFeatures): Promise<Evidence> {
  const e: Evidence = {};
  for (const [i, view] of query.views.entries()) {
    const p = await comparePatches(graphs, view, saved.view);
    Object.assign(e, {
      ['gist' + i]: dot(view.vector, saved.view.vector, 0, GIST_LENGTH) / INT8_SCALE ** 2,
      ['layout' + i]: p.layout,
      ['subject' + i]: p.subjectLayout,
      ['qc' + i]: p.queryCover,
      ['sc' + i]: p.savedCover,
      ['cast' + i]: p.colour.cast,
      ['pat' + i]: p.colour.pattern,
    });
  }
  e.texture = dot(query.views[0].vector, saved.view.vector, GIST_LENGTH) / INT8_SCALE ** 2;
  const k = await compareKeypoints(graphs, query, saved);
  e.count = k?.count ?? 0;
  e.strength = k?.strength ?? 0;
  Object.assign(e, { corr: 0, local: 0, fitting: 0, share: 0, ocast: 0, opat: 0 });
  if (k && k.count >= 6) {
    const a = agreementOf(
      await overlay(graphs, query, saved, refine(await overlay(graphs, query, saved, k.homography), k.inliers)),
    );
    Object.assign(e, {
      corr: a.correlation,
      local: a.localCorrelation,
      fitting: a.fitting,
      share: a.share,
      ocast: a.colour.cast,
      opat: a.colour.pattern,
    });
  }
  return e;
}
