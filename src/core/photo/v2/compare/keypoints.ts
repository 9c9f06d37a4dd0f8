import type { QueryFeatures, SavedFeatures } from '../features';
import type { Graphs } from '../graphs';
import { ANGLE_SCALE, PLACE_LENGTH, PLACE_SCALE } from '../observe';
import { DESCRIPTOR_LENGTH } from '../sizes';
import { fitHomography, stretchAt, within, type Correspondence, type Homography } from './homography';
import { findNearest, type Link } from './nearest';

interface Match extends Correspondence {
  /** The turn and the change of size, in levels of the pyramid, from the saved keypoint to the query's. */
  cos: number;
  sin: number;
  levels: number;
  similarity: number;
}

export interface KeypointAgreement {
  homography: Homography;
  inliers: Correspondence[];
  /** The inliers at distinct spots, and the sum of how strongly each matches. */
  count: number;
  strength: number;
}

const MOST_MATCHES = 160;
const PROPOSALS = 48;
const FEWEST_INLIERS = 4;
const SPOT_EDGE = 10;

function matchOf({ query, saved, similarity }: Link, queryPlaces: Int16Array, savedPlaces: Int16Array): Match {
  const to = query * PLACE_LENGTH;
  const from = saved * PLACE_LENGTH;
  const turn = (queryPlaces[to + 2] - savedPlaces[from + 2]) / ANGLE_SCALE;
  return {
    x: savedPlaces[from] / PLACE_SCALE,
    y: savedPlaces[from + 1] / PLACE_SCALE,
    u: queryPlaces[to] / PLACE_SCALE,
    v: queryPlaces[to + 1] / PLACE_SCALE,
    cos: Math.cos(turn),
    sin: Math.sin(turn),
    levels: queryPlaces[to + 3] - savedPlaces[from + 3],
    similarity,
  };
}

const turnsAlike = (a: Match, b: Match) => a.cos * b.cos + a.sin * b.sin > 0.8 && Math.abs(a.levels - b.levels) <= 2;

/** The matches that lie where one match's own turn and change of size would put them. */
function followers(leader: Match, matches: Match[]): Match[] {
  const zoom = Math.SQRT2 ** leader.levels;
  const [cos, sin] = [zoom * leader.cos, zoom * leader.sin];
  return matches.filter((match) => {
    if (!turnsAlike(leader, match)) return false;
    const dx = match.x - leader.x;
    const dy = match.y - leader.y;
    const du = match.u - leader.u;
    const dv = match.v - leader.v;
    const miss = (cos * dx - sin * dy - du) ** 2 + (sin * dx + cos * dy - dv) ** 2;
    return miss < (6 + 0.3 * Math.sqrt(du * du + dv * dv)) ** 2;
  });
}

/** The map on which most keypoints agree, or null where there is none. */
export async function compareKeypoints(
  graphs: Graphs,
  query: QueryFeatures,
  saved: SavedFeatures,
): Promise<KeypointAgreement | null> {
  if (query.places.length === 0 || saved.places.length === 0) return null;
  const { links } = await findNearest(graphs, query.descriptors, saved.descriptors, DESCRIPTOR_LENGTH);
  const all = links.slice(0, MOST_MATCHES).map((link) => matchOf(link, query.places, saved.places));

  let leader = all[0];
  let inliers: Match[] = [];
  for (const proposal of all.slice(0, PROPOSALS)) {
    const group = followers(proposal, all);
    if (group.length > inliers.length) [leader, inliers] = [proposal, group];
  }
  const matches = all.filter((match) => turnsAlike(leader, match));
  let homography: Homography = [];
  for (const [stiffness, tolerance] of [
    [10, 18],
    [0.1, 10],
    [0.02, 7],
  ]) {
    if (inliers.length < FEWEST_INLIERS) return null;
    homography = fitHomography(inliers, stiffness);
    inliers = within(matches, homography, tolerance);
  }
  if (inliers.length < FEWEST_INLIERS) return null;
  const { zoom, evenness } = stretchAt(homography, inliers[0].x, inliers[0].y);
  if (!(evenness > 0.5 && zoom > 0.1 && zoom < 10)) return null;

  const spots = new Map<number, number>();
  for (const { x, y, similarity } of inliers) {
    const spot = Math.floor(x / SPOT_EDGE) * 1000 + Math.floor(y / SPOT_EDGE);
    if (!spots.has(spot)) spots.set(spot, similarity ** 4);
  }
  return { homography, inliers, count: spots.size, strength: [...spots.values()].reduce((sum, value) => sum + value) };
}
