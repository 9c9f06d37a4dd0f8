import type { ViewFeatures } from '../features';
import type { Graphs } from '../graphs';
import { WeightedMean } from '../numbers';
import { PATCH_LENGTH } from '../sizes';
import { ColourComparison, type ColourAgreement } from './colour';
import { findNearest, type Link } from './nearest';

export interface PatchAgreement {
  /** The strength of the matches that keep their neighbours. */
  layout: number;
  /** The same, counting each match by how salient both its ends are. */
  subjectLayout: number;
  /** How well each side's salient patches are matched on the other. */
  queryCover: number;
  savedCover: number;
  colour: ColourAgreement;
}

const MOST_LINKS = 64;
const NEIGHBOURHOOD = 4;
const FULL_SUPPORT = 4;

/** For each link, how many of its neighbours move the same way. */
function supportOf(links: Link[], queryColumns: number, savedColumns: number): Uint8Array {
  const x = links.map(({ query }) => query % queryColumns);
  const y = links.map(({ query }) => Math.floor(query / queryColumns));
  const u = links.map(({ saved }) => saved % savedColumns);
  const v = links.map(({ saved }) => Math.floor(saved / savedColumns));
  const support = new Uint8Array(links.length);
  for (let i = 0; i < links.length; i++) {
    for (let j = 0; j < i; j++) {
      const dx = x[i] - x[j];
      const dy = y[i] - y[j];
      const near = dx * dx + dy * dy;
      if (near > NEIGHBOURHOOD * NEIGHBOURHOOD) continue;
      const du = u[i] - u[j];
      const dv = v[i] - v[j];
      if ((dx - du) ** 2 + (dy - dv) ** 2 > 0.36 * Math.max(near, du * du + dv * dv)) continue;
      support[i]++;
      support[j]++;
    }
  }
  return support;
}

function cover(best: Float32Array, salience: Uint8Array): number {
  const mean = new WeightedMean();
  for (let i = 0; i < best.length; i++) mean.add(best[i], salience[i] * salience[i]);
  return mean.value;
}

export async function comparePatches(
  graphs: Graphs,
  query: ViewFeatures,
  saved: ViewFeatures,
): Promise<PatchAgreement> {
  const nearest = await findNearest(graphs, query.patches, saved.patches, PATCH_LENGTH);
  const links = nearest.links.slice(0, MOST_LINKS);
  const support = supportOf(links, query.grid.width, saved.grid.width);
  const colour = new ColourComparison(query.colours, saved.colours);
  let [layout, subjectLayout] = [0, 0];
  links.forEach((link, i) => {
    const strength = (link.similarity ** 3 * Math.min(1, (support[i] + 0.1) / FULL_SUPPORT)) / 16;
    const salience = Math.sqrt(query.salience[link.query] * saved.salience[link.saved]) / 255;
    layout += strength;
    subjectLayout += strength * salience;
    colour.add(link.query, link.saved, strength * salience);
  });
  return {
    layout,
    subjectLayout,
    queryCover: cover(nearest.queryBest, query.salience),
    savedCover: cover(nearest.savedBest, saved.salience),
    colour: colour.result(),
  };
}
