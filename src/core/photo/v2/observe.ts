import type { Pixels } from '../../ports/imaging';
import { floatsOf, type Graphs } from './graphs';
import { miniatureOf, overviewOf, type Overview } from './miniature';
import { resize, sizeOf, toPicture, type Picture, type Size } from './picture';
import { KEYPOINTS } from './sizes';
import { encodeViews, type View, type ViewPlan } from './views';

/** Each keypoint's numbers in `places`: x and y in eighths of a pixel, direction in milliradians, pyramid level. */
export const PLACE_LENGTH = 4;
export const PLACE_SCALE = 8;
export const ANGLE_SCALE = 1000;

/** All that is read from a photo before anything fitted is applied. */
export interface Observation extends Overview {
  size: Size;
  views: View[];
  places: Int16Array;
  /** Always of full length, with zeros after the last keypoint. */
  descriptors: Float32Array;
  miniature: Uint8Array;
  halfSize: Picture;
}

/** Weaker blobs than this are rounding noise on a plain ground. */
const LEAST_STRENGTH = 1e-4;

async function findKeypoints(graphs: Graphs, image: Picture): Promise<Pick<Observation, 'places' | 'descriptors'>> {
  const output = await graphs.keypoints.run({ image });
  const [found, descriptors] = [floatsOf(output.places), floatsOf(output.descriptors)];
  const places: number[] = [];
  for (let at = 0; at < found.length && found[at + 5] > LEAST_STRENGTH; at += 6) {
    const angle = Math.atan2(found[at + 3], found[at + 2]);
    places.push(found[at] * PLACE_SCALE, found[at + 1] * PLACE_SCALE, angle * ANGLE_SCALE, found[at + 4]);
  }
  descriptors.fill(0, (places.length / PLACE_LENGTH) * (descriptors.length / KEYPOINTS));
  return { places: Int16Array.from(places, Math.round), descriptors };
}

export async function observe(
  graphs: Graphs,
  photo: Pixels,
  plan: ViewPlan,
  onView?: (done: number) => Promise<void>,
): Promise<Observation> {
  const { picture, gain } = await toPicture(graphs, photo);
  const size = sizeOf(picture);
  const halfSize = await resize(graphs, picture, { width: size.width >> 1, height: size.height >> 1 });
  const overview = await overviewOf(graphs, picture, gain);
  const miniature = await miniatureOf(graphs, picture, overview.content);
  const keypoints = await findKeypoints(graphs, picture);
  const views = await encodeViews(graphs, picture, plan, onView);
  return { ...overview, ...keypoints, size, views, miniature, halfSize };
}
