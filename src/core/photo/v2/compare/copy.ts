import type { QueryFeatures, SavedFeatures } from '../features';
import type { Graphs } from '../graphs';
import { correlation, ramp } from '../numbers';
import { compose, scaling, type Homography } from './homography';
import { agreementOf, overlay, type Overlay } from './overlay';

/** Each maps the unit square onto itself, undoing so many quarter turns anticlockwise. */
const UNTURNS: Homography[] = [
  [1, 0, 0, 0, 1, 0, 0, 0, 1],
  [0, -1, 1, 1, 0, 0, 0, 0, 1],
  [-1, 0, 1, 0, -1, 1, 0, 0, 1],
  [0, 1, 0, -1, 0, 1, 0, 0, 1],
];

/** The correlation below which the worst twentieth of the textured blocks lie. One changed line of print shows here. */
function weakestFit({ blocks }: Overlay): number {
  const fits = blocks.filter(({ texture }) => texture > 0.5).map((block) => block.correlation);
  return fits.sort((a, b) => a - b)[Math.floor(fits.length / 20)] ?? 1;
}

/**
 * From 0 to 1: how surely the query is the saved photo itself, perhaps turned, shrunk or encoded again. It needs no
 * keypoints, so it also holds for a drawing of one plain shape.
 */
export async function copyLikeness(graphs: Graphs, query: QueryFeatures, saved: SavedFeatures): Promise<number> {
  let likeness = 0;
  for (const [turn, glance] of query.glances.entries()) {
    const fromAfar = ramp(correlation(glance, saved.glance), 0.95, 0.98);
    if (fromAfar <= likeness) continue;
    const toUnit = scaling(1 / saved.size.width, 1 / saved.size.height);
    const homography = compose(scaling(query.size.width, query.size.height), compose(UNTURNS[turn], toUnit));
    const laid = await overlay(graphs, query, saved, homography);
    const { cast, pattern } = agreementOf(laid).colour;
    const sameColours = ramp(-cast, -0.15, -0.08) * ramp(pattern, 0.8, 0.92);
    const inColour = Math.min(query.colourfulness, saved.colourfulness);
    const colours = inColour * sameColours + (1 - inColour) * Math.max(sameColours, 0.9);
    likeness = Math.max(likeness, fromAfar * ramp(weakestFit(laid), 0.6, 0.85) * colours);
  }
  return likeness;
}
