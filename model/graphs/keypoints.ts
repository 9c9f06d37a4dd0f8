import { LUMA } from '@/core/photo/v2/picture';
import { KEYPOINTS, RAW_DESCRIPTOR_LENGTH } from '@/core/photo/v2/sizes';
import { END, Graph, type Value } from '../onnx';
import { blurred } from './images';

/** The most blobs that each level of the pyramid may offer. Each level has half the area of the one before. */
const QUOTAS = [300, 300, 240, 160, 100, 60, 30];
/** Coarse blobs are fewer but survive more change, so each level's count for this much more. */
const LEVEL_GAIN = 1.4;
const BORDER = 4;
/** Rows between the levels in the atlas, so that no patch reads another level. */
const GUTTER = 18;

interface Level {
  image: Value;
  /** [height, width], as floats. */
  size: Value;
}

function pyramid(g: Graph, image: Value): Level[] {
  const levels: Level[] = [];
  let smooth = blurred(g, g.op('Conv', [image, g.floats(LUMA, [1, 3, 1, 1])]), 1.5);
  for (;;) {
    const size = g.cast(g.shape(smooth, 2, 4), 'float');
    if (levels.push({ image: smooth, size }) === QUOTAS.length) return levels;
    const smaller = g.concat([[1, 1], g.cast(g.op('Round', [g.mul(size, Math.SQRT1_2)]), 'int64')], 0);
    smooth = blurred(g, g.op('Resize', [smooth, '', '', smaller], { mode: 'linear' }), 1.1);
  }
}

/** The determinant of the Hessian, evened out by the contrast around it, so that a glare cannot take every keypoint. */
function blobStrength(g: Graph, image: Value): Value {
  const kernels = [
    [0, 0, 0, 1, -2, 1, 0, 0, 0],
    [0, 1, 0, 0, -2, 0, 0, 1, 0],
    [0.25, 0, -0.25, 0, 0, 0, -0.25, 0, 0.25],
  ];
  const [xx, yy, xy] = g.split(g.op('Conv', [image, g.floats(kernels.flat(), [3, 1, 3, 3])]), 3, 1);
  const determinant = g.sub(g.mul(xx, yy), g.square(xy));
  const cells = g.concat([[1, 1], g.div(g.shape(determinant, 2, 4), [8])], 0);
  const energy = g.op('Resize', [g.square(g.add(xx, yy)), '', '', cells], { mode: 'linear', antialias: 1 });
  const gain = g.op('Pow', [g.add(blurred(g, energy, 1), 1e-6), -0.8]);
  // People put the thing in the middle.
  const bell = g.table(9, 9, (y, x) => Math.exp((-2 * ((x - 4) ** 2 + (y - 4) ** 2)) / 16), [1, 1, 9, 9]);
  const centred = g.mul(gain, g.op('Resize', [bell, '', '', cells], { mode: 'linear' }));
  return g.mul(determinant, g.op('Resize', [centred, '', '', g.shape(determinant, 0, 4)], { mode: 'linear' }));
}

/** The strongest local peaks: their strength, and their place to a fraction of a pixel, each [count, 1]. */
function peaks(g: Graph, strength: Value, count: number): { strength: Value; x: Value; y: Value } {
  const inner = (map: Value) => g.slice(g.slice(map, 2, BORDER, -BORDER), 3, BORDER, -BORDER);
  const highest = g.op('MaxPool', [strength], { kernel_shape: [3, 3], pads: [1, 1, 1, 1] });
  const isolated = inner(g.mul(strength, g.cast(g.op('Equal', [strength, highest]), 'float')));
  const [best, index] = g.ops('TopK', [g.reshape(isolated, [-1]), [count]], 2).map((list) => g.reshape(list, [-1, 1]));
  const [innerWidth, width] = [g.shape(isolated, 3, 4), g.shape(strength, 3, 4)];
  const [x, y] = [g.op('Mod', [index, innerWidth]), g.div(index, innerWidth)].map((at) => g.add(at, [BORDER]));
  const at = g.add(g.mul(y, width), x);
  const flat = g.reshape(strength, [-1]);
  const refined = (whole: Value, step: Value | number[]) => {
    const [before, after] = [g.sub(at, step), g.add(at, step)].map((side) => g.op('Gather', [flat, side]));
    const curve = g.op('Max', [g.sub(g.mul(best, 2), g.add(before, after)), 1e-20]);
    const shift = g.op('Clip', [g.div(g.mul(g.sub(after, before), 0.5), curve), -0.5, 0.5]);
    // The Hessian dropped a pixel on each side, and a pixel's centre is half a pixel in.
    return g.add(g.add(g.cast(whole, 'float'), shift), 1.5);
  };
  return { strength: best, x: refined(x, [1]), y: refined(y, width) };
}

/** Gradients [keypoints, 2, edge * edge] on a square grid round each `centre` [keypoints, 2], turned to `direction`. */
function gradients(g: Graph, atlas: Value, centre: Value, direction: Value, edge: number, step: number): Value {
  const side = edge + 2;
  const offset = (i: number) => step * (i - (side - 1) / 2);
  // Maps (x, y, cos, sin) to the x and y of each sample.
  const layout = g.table(4, 2 * side * side, (row, column) => {
    const [across, down] = [offset((column >> 1) % side), offset(Math.floor((column >> 1) / side))];
    return column % 2 ? [0, 1, down, across][row] : [1, 0, across, -down][row];
  });
  const size = g.cast(g.concat([g.shape(atlas, 3, 4), g.shape(atlas, 2, 3)], 0), 'float');
  const scale = g.op('Tile', [g.div(2, size), [side * side]]);
  const grid = g.sub(g.mul(g.matMul(g.concat([centre, direction], 1), layout), scale), 1);
  const samples = g.op('GridSample', [atlas, g.reshape(grid, [1, -1, side, 2])], { padding_mode: 'border' });
  const patches = g.reshape(samples, [-1, 1, side, side]);
  const part = (x: number, y: number) => g.op('Slice', [patches, [y, x], [y + edge, x + edge], [2, 3]]);
  return g.reshape(g.concat([g.sub(part(2, 1), part(0, 1)), g.sub(part(1, 2), part(1, 0))], 1), [-1, 2, edge * edge]);
}

/** Each gradient's vote for each direction: its length, times the cosine between them squared so many times. */
function votes(g: Graph, slopes: Value, directions: Value, squarings: number): Value {
  const [across, down] = g.split(slopes, 2, 1);
  const length = g.sqrt(g.add(g.add(g.square(across), g.square(down)), 1e-14));
  // The floor keeps high powers from becoming denormal numbers, which are very slow.
  let vote = g.op('Clip', [g.matMul(directions, g.div(slopes, length)), 0.1]);
  for (let i = 0; i < squarings; i++) vote = g.square(vote);
  return g.mul(vote, length);
}

const compass = (g: Graph, bins: number) =>
  g.table(bins, 2, (bin, axis) => (axis ? Math.sin : Math.cos)((2 * Math.PI * bin) / bins));

const radiusSquared = (at: number, edge: number) =>
  ((at % edge) - (edge - 1) / 2) ** 2 + (Math.floor(at / edge) - (edge - 1) / 2) ** 2;

/** The main direction of the gradients round each keypoint: the best of 16, then the mean of those near it. */
function orientation(g: Graph, atlas: Value, centre: Value): Value {
  const edge = 9;
  const upright = g.table(KEYPOINTS, 2, (_, axis) => 1 - axis);
  const bell = g.table(1, edge * edge, (_, at) => Math.exp(-radiusSquared(at, edge) / 14));
  const slopes = g.mul(gradients(g, atlas, centre, upright, edge, 2), bell);
  const winner = g.op('ArgMax', [g.sum(votes(g, slopes, compass(g, 16), 4), [2])], { axis: 1, keepdims: 0 });
  const near = votes(g, slopes, g.op('Gather', [compass(g, 16), g.reshape(winner, [-1, 1])]), 3);
  return g.unit(g.mul(g.reshape(g.sum(g.mul(slopes, near), [2]), [-1, 2]), 1e6));
}

/** Histograms of 8 directions in a 4 x 4 grid, clipped and square-rooted. */
function descriptors(g: Graph, atlas: Value, centre: Value, direction: Value): Value {
  const edge = 16;
  const tent = (at: number, cell: number) => Math.max(0, 1 - Math.abs(at - 1.5 - 4 * cell) / 4);
  const pool = g.table(
    edge * edge,
    16,
    (at, cell) => tent(at % edge, cell % 4) * tent(at >> 4, cell >> 2) * Math.exp(-radiusSquared(at, edge) / 128),
  );
  const voted = votes(g, gradients(g, atlas, centre, direction, edge, 1.4), compass(g, 8), 3);
  const histograms = g.reshape(g.matMul(g.reshape(voted, [-1, edge * edge]), pool), [-1, RAW_DESCRIPTOR_LENGTH]);
  return g.unit(g.sqrt(g.op('Min', [g.unit(histograms), 0.2])));
}

/**
 * Hessian blobs, each with the descriptor of its surroundings.
 * In: `image` [1, 3, height, width].
 * Out: `places` [keypoints, 6], strongest first: x, y, cosine and sine of the direction, level, strength;
 * `descriptors` [keypoints, 128].
 */
export function keypointsGraph(): Graph {
  const g = new Graph();
  const levels = pyramid(g, g.input('image', 'float', [1, 3, 'height', 'width']));
  const fullWidth = g.shape(levels[0].image, 3, 4);

  // The levels are stacked in one image, so that one pass describes the keypoints of them all.
  const strips: Value[] = [];
  const blobs: Value[] = [];
  let top = g.floats([GUTTER]);
  levels.forEach(({ image, size }, level) => {
    const pads = g.concat([[0, 0, GUTTER, 0, 0, 0, GUTTER], g.sub(fullWidth, g.shape(image, 3, 4))], 0);
    strips.push(g.op('Pad', [image, pads], { mode: 'edge' }));
    const { strength, x, y } = peaks(g, blobStrength(g, image), QUOTAS[level]);
    const [zoomY, zoomX] = g.split(g.div(levels[0].size, size), 2, 0);
    const levelColumn = g.table(QUOTAS[level], 1, () => level);
    const rank = g.mul(strength, LEVEL_GAIN ** level);
    blobs.push(g.concat([x, g.add(y, top), g.mul(x, zoomX), g.mul(y, zoomY), levelColumn, rank], 1));
    top = g.add(top, g.add(g.slice(size, 0, 0, 1), 2 * GUTTER));
  });
  const atlas = g.concat(strips, 2);
  const all = g.concat(blobs, 0);
  const [, strongest] = g.ops('TopK', [g.reshape(g.slice(all, 1, 5, 6), [-1]), [KEYPOINTS]], 2);
  const chosen = g.op('Gather', [all, strongest]);
  const centre = g.slice(chosen, 1, 0, 2);
  const direction = orientation(g, atlas, centre);
  g.output('places', g.concat([g.slice(chosen, 1, 2, 4), direction, g.slice(chosen, 1, 4, END)], 1));
  g.output('descriptors', descriptors(g, atlas, centre, direction));
  return g;
}
