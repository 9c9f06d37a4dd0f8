import { END, Graph, type Value } from '../onnx';

const MOST_GAIN = 4;

/** Resizes the last two of four axes, averaging over all the pixels that each new one covers. */
function resized(g: Graph, image: Value, size: Value | number[]): Value {
  const sizes = g.concat([g.shape(image, 0, 2), size], 0);
  return g.op('Resize', [image, '', '', sizes], { mode: 'cubic', antialias: 1, cubic_coeff_a: { float: -0.5 } });
}

/** A Gaussian blur of [n, 1, height, width]. */
export function blurred(g: Graph, image: Value, sigma: number): Value {
  const reach = Math.round(2.5 * sigma);
  const bell = Array.from({ length: 2 * reach + 1 }, (_, i) => Math.exp(-((i - reach) ** 2) / (2 * sigma ** 2)));
  const total = bell.reduce((sum, value) => sum + value);
  const kernel = bell.map((value) => value / total);
  const padded = g.op('Pad', [image, [0, 0, reach, reach, 0, 0, reach, reach]], { mode: 'edge' });
  const down = g.op('Conv', [padded, g.floats(kernel, [1, 1, kernel.length, 1])]);
  return g.op('Conv', [down, g.floats(kernel, [1, 1, 1, kernel.length])]);
}

/**
 * In: `rgba` [height, width, 4]; `size` [height, width].
 * Out: `image` [1, 3, height, width] at that size, from 0 to 1, brightened if it is dark; `gain`, by how much.
 */
export function unpackGraph(): Graph {
  const g = new Graph();
  const rgba = g.input('rgba', 'uint8', ['height', 'width', 4]);
  const planes = g.op('Unsqueeze', [g.cast(g.slice(g.transpose(rgba, [2, 0, 1]), 0, 0, 3), 'float'), [0]]);
  const image = resized(g, planes, g.cast(g.input('size', 'int32', [2]), 'int64'));
  const white = g.op('Clip', [g.op('ReduceMax', [image]), 255 / MOST_GAIN, 255]);
  g.output('image', g.div(image, white));
  g.output('gain', g.div(255, white));
  return g;
}

/**
 * In: `image` [1, 3, height, width]; `box` [top, left, bottom, right]; `size` [height, width].
 * Out: `turn0` to `turn3`: that part at that size, after so many quarter turns anticlockwise.
 */
export function resizeGraph(): Graph {
  const g = new Graph();
  const image = g.input('image', 'float', [1, 3, 'height', 'width']);
  const [starts, ends] = g.split(g.cast(g.input('box', 'int32', [4]), 'int64'), 2, 0);
  let turned = resized(g, g.op('Slice', [image, starts, ends, [2, 3]]), g.cast(g.input('size', 'int32', [2]), 'int64'));
  for (let turn = 0; turn < 4; turn++) {
    if (turn > 0) turned = g.op('Slice', [g.transpose(turned, [0, 1, 3, 2]), [-1], [-END], [2], [-1]]);
    g.output(`turn${turn}`, turned);
  }
  return g;
}
