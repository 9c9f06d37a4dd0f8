import { LUMA } from '@/core/photo/v2/picture';
import { BLOCK_EDGE, BLOCK_SLIDE, BLOCKS_ACROSS, MINIATURE_EDGE } from '@/core/photo/v2/sizes';
import { Graph, type Value } from '../onnx';

const BLOCKS = BLOCKS_ACROSS ** 2;
const SLIDES = 2 * BLOCK_SLIDE + 1;
const WINDOW = BLOCK_EDGE + 2 * BLOCK_SLIDE;
const PADDED = MINIATURE_EDGE + 2 * BLOCK_SLIDE;
const CELL_EDGE = BLOCK_EDGE / 2;

/** For each block, the index in the padded image of each pixel of a square at the corner of its window. */
function squares(g: Graph, edge: number): Value {
  const indexes = Array.from({ length: BLOCKS * edge * edge }, (_, at) => {
    const block = Math.floor(at / edge ** 2);
    const y = Math.floor(block / BLOCKS_ACROSS) * BLOCK_EDGE + (Math.floor(at / edge) % edge);
    return y * PADDED + (block % BLOCKS_ACROSS) * BLOCK_EDGE + (at % edge);
  });
  return g.constant(Int32Array.from(indexes), [BLOCKS, edge * edge]);
}

/** Sums each block-sized square of [blocks, window * window], for every slide, as one product. */
function slidingSums(g: Graph): Value {
  return g.table(WINDOW ** 2, SLIDES ** 2, (pixel, slide) => {
    const offsets = [(pixel % WINDOW) - (slide % SLIDES), Math.floor(pixel / WINDOW) - Math.floor(slide / SLIDES)];
    return Number(offsets.every((offset) => offset >= 0 && offset < BLOCK_EDGE));
  });
}

/** The mean of each quarter of each block of [3, blocks, pixels]. */
function cellMeans(g: Graph, blocks: Value): Value {
  const cellOf = (pixel: number) =>
    2 * Math.floor(pixel / BLOCK_EDGE / CELL_EDGE) + Math.floor((pixel % BLOCK_EDGE) / CELL_EDGE);
  const means = g.table(BLOCK_EDGE ** 2, 4, (pixel, cell) => Number(cellOf(pixel) === cell) / CELL_EDGE ** 2);
  return g.op('Clip', [g.add(g.mul(g.matMul(blocks, means), 255), 0.5), 0, 255]);
}

/**
 * Warps the query onto a saved miniature, and slides each 8 x 8 block to where it correlates best.
 * In: `query` [1, 3, height, width]; `miniature` [1, 3, 96, 96], uint8; `homography` [3, 3], from the miniature's
 * pixels to the query's span of -1 to 1.
 * Out, for each block: `correlations`; `slides`, the index of the best; `contrasts`, the miniature's deviation;
 * `queryColours` and `savedColours` [3, blocks, 4].
 */
export function overlayGraph(): Graph {
  const g = new Graph();
  const query = g.input('query', 'float', [1, 3, 'height', 'width']);
  const miniature = g.input('miniature', 'uint8', [1, 3, MINIATURE_EDGE, MINIATURE_EDGE]);
  const centres = g.table(3, PADDED ** 2, (axis, at) =>
    axis === 2 ? 1 : (axis ? Math.floor(at / PADDED) : at % PADDED) - BLOCK_SLIDE + 0.5,
  );
  const mapped = g.matMul(g.input('homography', 'float', [3, 3]), centres);
  const spots = g.div(g.slice(mapped, 0, 0, 2), g.op('Max', [g.slice(mapped, 0, 2, 3), 1e-3]));
  const grid = g.reshape(g.transpose(spots, [1, 0]), [1, PADDED, PADDED, 2]);
  const warped = g.reshape(g.op('GridSample', [query, grid], { padding_mode: 'border' }), [3, -1]);
  const gray = (planes: Value) => g.matMul(g.floats(LUMA, [1, 3]), g.reshape(planes, [3, -1]));
  const pick = (planes: Value, indexes: Value) => g.op('GatherElements', [planes, indexes], { axis: 1 });

  const tiles = g.reshape(g.cast(miniature, 'float'), [3, BLOCKS_ACROSS, BLOCK_EDGE, BLOCKS_ACROSS, BLOCK_EDGE]);
  const saved = g.mul(g.reshape(g.transpose(tiles, [0, 1, 3, 2, 4]), [3, BLOCKS, -1]), 1 / 255);
  const centred = (rows: Value) => g.sub(rows, g.mean(rows, [1]));
  const pattern = centred(g.reshape(gray(saved), [BLOCKS, -1]));
  const windows = centred(g.reshape(pick(gray(warped), g.reshape(squares(g, WINDOW), [1, -1])), [BLOCKS, -1]));

  const products = g.op(
    'Conv',
    [g.reshape(windows, [1, BLOCKS, WINDOW, WINDOW]), g.reshape(g.unit(pattern), [BLOCKS, 1, BLOCK_EDGE, BLOCK_EDGE])],
    { group: BLOCKS },
  );
  const sums = slidingSums(g);
  const spread = g.sub(g.matMul(g.square(windows), sums), g.div(g.square(g.matMul(windows, sums)), BLOCK_EDGE ** 2));
  const correlations = g.div(g.reshape(products, [BLOCKS, -1]), g.sqrt(g.op('Max', [spread, 1e-3])));
  // Along a straight edge every slide fits alike, so the shortest wins.
  const distance = g.table(1, SLIDES ** 2, (_, at) =>
    Math.hypot((at % SLIDES) - BLOCK_SLIDE, Math.floor(at / SLIDES) - BLOCK_SLIDE),
  );
  const slides = g.op('ArgMax', [g.sub(correlations, g.mul(distance, 0.02))], { axis: 1 });

  const offsets = Int32Array.from({ length: SLIDES ** 2 }, (_, at) => Math.floor(at / SLIDES) * PADDED + (at % SLIDES));
  const slid = g.reshape(g.add(squares(g, BLOCK_EDGE), g.op('Gather', [g.constant(offsets), slides])), [1, -1]);
  g.output('correlations', pick(correlations, slides));
  g.output('slides', slides, 'int32');
  g.output('contrasts', g.sqrt(g.mean(g.square(pattern), [1])));
  g.output(
    'queryColours',
    cellMeans(g, g.reshape(pick(warped, g.op('Tile', [slid, [3, 1]])), [3, BLOCKS, -1])),
    'uint8',
  );
  g.output('savedColours', cellMeans(g, saved), 'uint8');
  return g;
}
