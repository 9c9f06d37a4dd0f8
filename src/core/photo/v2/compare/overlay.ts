import type { QueryFeatures, SavedFeatures } from '../features';
import { floatsOf, type Graphs } from '../graphs';
import { ramp, WeightedMean } from '../numbers';
import { resize, sizeOf, type Picture } from '../picture';
import { BLOCK_EDGE, BLOCK_SLIDE, BLOCKS_ACROSS, MINIATURE_EDGE } from '../sizes';
import { ColourComparison, type ColourAgreement } from './colour';
import {
  compose,
  fitHomography,
  project,
  scaling,
  stretchAt,
  within,
  type Correspondence,
  type Homography,
} from './homography';

/** A block of the saved miniature that falls inside the query, with the spot in the query that it fits best. */
interface Block extends Correspondence {
  index: number;
  correlation: number;
  /** 0 for a plain block, 1 for one with a clear pattern. */
  texture: number;
}

export interface Overlay {
  blocks: Block[];
  /** The texture of all the miniature's blocks, also those outside the query. */
  totalTexture: number;
  /** Three planes of four cells for each block. */
  queryColours: Uint8Array;
  savedColours: Uint8Array;
}

export interface OverlayAgreement {
  /** The mean correlation of the textured blocks in view. */
  correlation: number;
  /** The same, near the blocks that do fit. */
  localCorrelation: number;
  /** How many blocks fit closely, and their share of the whole saved photo. */
  fitting: number;
  share: number;
  colour: ColourAgreement;
}

const SLIDES = 2 * BLOCK_SLIDE + 1;
const CELLS = 4;
const shrunkCopies = new WeakMap<Picture, Picture[]>();

/** The query, shrunk until its pixels are about `pixelEdge` wide, so that it is as soft as the miniature. */
async function softened(graphs: Graphs, { halfSize }: QueryFeatures, pixelEdge: number): Promise<Picture> {
  const step = Math.round(6 * ramp(2 * Math.log2(pixelEdge / 2.5), 0, 6));
  const copies = shrunkCopies.get(halfSize) ?? [halfSize];
  shrunkCopies.set(halfSize, copies);
  const [width, height] = Object.values(sizeOf(halfSize)).map((side) => Math.round(side / Math.SQRT2 ** step));
  return (copies[step] ??= await resize(graphs, halfSize, { width, height }));
}

/** Lays the saved miniature over the query, and lets each block slide to where it fits best. */
export async function overlay(
  graphs: Graphs,
  query: QueryFeatures,
  saved: SavedFeatures,
  homography: Homography,
): Promise<Overlay> {
  const { left, top, width, height } = saved.content;
  const toSaved = scaling(width / MINIATURE_EDGE, height / MINIATURE_EDGE, left, top);
  const toQuery = compose(homography, toSaved);
  const toSampler = compose(scaling(2 / query.size.width, 2 / query.size.height, -1, -1), toQuery);
  const output = await graphs.overlay.run({
    query: await softened(graphs, query, stretchAt(toQuery, MINIATURE_EDGE / 2, MINIATURE_EDGE / 2).zoom || 1),
    miniature: { data: saved.miniature, dims: [1, 3, MINIATURE_EDGE, MINIATURE_EDGE] },
    homography: { data: Float32Array.from(toSampler), dims: [3, 3] },
  });
  const [correlations, contrasts] = [floatsOf(output.correlations), floatsOf(output.contrasts)];
  const blocks: Block[] = [];
  let totalTexture = 0;
  correlations.forEach((correlation, index) => {
    const texture = ramp(contrasts[index], 0.01, 0.05);
    totalTexture += texture;
    const across = ((index % BLOCKS_ACROSS) + 0.5) * BLOCK_EDGE;
    const down = (Math.floor(index / BLOCKS_ACROSS) + 0.5) * BLOCK_EDGE;
    const slide = output.slides.data[index];
    const { u, v } = project(
      toQuery,
      across + (slide % SLIDES) - BLOCK_SLIDE,
      down + Math.floor(slide / SLIDES) - BLOCK_SLIDE,
    );
    if (!(u > 0 && v > 0 && u < query.size.width && v < query.size.height)) return;
    const { u: x, v: y } = project(toSaved, across, down);
    blocks.push({ x, y, u, v, index, correlation, texture });
  });
  const [queryColours, savedColours] = [output.queryColours.data, output.savedColours.data] as Uint8Array[];
  return { blocks, totalTexture, queryColours, savedColours };
}

const fit = ({ correlation, texture }: Block) => texture * ramp(correlation, 0.65, 0.9);

/** A better map, from the blocks that fit as well as the keypoints. */
export function refine({ blocks }: Overlay, inliers: Correspondence[]): Homography {
  const spots = [...inliers, ...blocks.filter((block) => fit(block) > 0.4)];
  const first = fitHomography(spots, 0.02);
  const close = within(spots, first, 7);
  return close.length < inliers.length ? first : fitHomography(close, 0.01);
}

export function agreementOf({ blocks, totalTexture, queryColours, savedColours }: Overlay): OverlayAgreement {
  // With a border of empty blocks, so that every block has eight neighbours.
  const stride = BLOCKS_ACROSS + 2;
  const placeOf = ({ index }: Block) => (Math.floor(index / BLOCKS_ACROSS) + 1) * stride + (index % BLOCKS_ACROSS) + 1;
  const fits = new Float32Array(stride * stride);
  for (const block of blocks) fits[placeOf(block)] = fit(block);

  const [correlation, localCorrelation] = [new WeightedMean(), new WeightedMean()];
  const colour = new ColourComparison(queryColours, savedColours);
  let fitting = 0;
  for (const block of blocks) {
    const at = placeOf(block);
    let around = 0;
    for (let row = at - stride; row <= at + stride; row += stride) around += fits[row - 1] + fits[row] + fits[row + 1];
    fitting += fits[at];
    correlation.add(block.correlation, block.texture);
    localCorrelation.add(block.correlation, block.texture * (around - fits[at]) ** 2);
    const weight = around * around * (0.1 + block.texture * ramp(block.correlation, 0.3, 0.8));
    for (let cell = block.index * CELLS; cell < (block.index + 1) * CELLS; cell++) colour.add(cell, cell, weight);
  }
  return {
    correlation: correlation.value,
    localCorrelation: localCorrelation.value,
    fitting,
    share: fitting / (totalTexture + 1e-9),
    colour: colour.result(),
  };
}
