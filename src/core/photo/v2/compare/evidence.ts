import type { QueryFeatures, SavedFeatures } from '../features';
import type { Graphs } from '../graphs';
import { dot, ramp } from '../numbers';
import { GIST_LENGTH, INT8_SCALE, VECTOR_LENGTH } from '../sizes';
import type { ColourAgreement } from './colour';
import { compareKeypoints, type KeypointAgreement } from './keypoints';
import { agreementOf, overlay, refine, type OverlayAgreement } from './overlay';
import { comparePatches } from './patches';

/** Numbers that depend on two photos alone. The calibration names the ones that it weighs. */
export type Evidence = Record<string, number>;

/** Two photos of one thing typically agree this well. It stands in where either has no colour to compare. */
const USUAL_COLOUR: ColourAgreement = { cast: 0.06, pattern: 0.85 };
const NO_OVERLAY: OverlayAgreement = {
  correlation: 0,
  localCorrelation: 0,
  fitting: 0,
  share: 0,
  colour: USUAL_COLOUR,
};

async function compareAligned(
  graphs: Graphs,
  query: QueryFeatures,
  saved: SavedFeatures,
  { homography, inliers }: KeypointAgreement,
): Promise<OverlayAgreement> {
  const rough = await overlay(graphs, query, saved, homography);
  return agreementOf(await overlay(graphs, query, saved, refine(rough, inliers)));
}

export async function gatherEvidence(graphs: Graphs, query: QueryFeatures, saved: SavedFeatures): Promise<Evidence> {
  const cosine = (vector: Int8Array, start: number, end: number) =>
    dot(vector, saved.view.vector, start, end) / INT8_SCALE ** 2;
  const gists = query.views.map(({ vector }) => cosine(vector, 0, GIST_LENGTH));
  const gist = Math.max(...gists);
  const view = query.views[gists.indexOf(gist)];
  const patches = await comparePatches(graphs, view, saved.view);
  const keypoints = await compareKeypoints(graphs, query, saved);

  // Evidence fades in rather than jumps, so that one keypoint more or less moves a score little.
  const aligned = ramp(keypoints?.count ?? 0, 7, 12);
  const laid = keypoints && aligned > 0 ? await compareAligned(graphs, query, saved, keypoints) : NO_OVERLAY;
  const trust = aligned * ramp(laid.fitting, 0, 8);
  const inColour = Math.min(query.colourfulness, saved.colourfulness);
  const colour = (measured: ColourAgreement, key: keyof ColourAgreement) =>
    inColour * (measured[key] - USUAL_COLOUR[key]);

  return {
    gist,
    texture: cosine(view.vector, GIST_LENGTH, VECTOR_LENGTH),
    layout: Math.log(patches.layout + 0.01),
    subjectLayout: Math.log(patches.subjectLayout + 0.005),
    queryCover: patches.queryCover,
    savedCover: patches.savedCover,
    patchCast: colour(patches.colour, 'cast'),
    patchPattern: colour(patches.colour, 'pattern'),
    keypoints: Math.log(1 + (keypoints?.strength ?? 0)),
    correlation: trust * laid.correlation,
    localCorrelation: trust * (laid.localCorrelation - 0.7),
    fitting: Math.log(1 + aligned * laid.fitting),
    share: aligned * laid.share,
    overlayCast: trust * colour(laid.colour, 'cast'),
    overlayPattern: trust * colour(laid.colour, 'pattern'),
  };
}
