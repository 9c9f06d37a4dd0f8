import { floatsOf, type Graphs } from './graphs';
import { ramp } from './numbers';
import {
  grayOf,
  resizeAndTurn,
  sizeOf,
  sizeWithArea,
  toBytes,
  whole,
  type Box,
  type Picture,
  type Size,
} from './picture';
import { PATCH_EDGE, WORKING_AREA } from './sizes';

/** One pass of the encoder over a part of a photo. */
export interface View {
  /** In patches. */
  grid: Size;
  /** The class token, then each patch's, row by row. */
  tokens: Float32Array;
  /** How much each patch looks like the subject. They add up to 1. */
  salience: Float32Array;
  /** 0 for a perfectly plain patch, else 1. Any two product shots share their white ground, which proves nothing. */
  presence: Float32Array;
  /** Each patch's mean colour, in three planes. */
  colours: Uint8Array;
}

export interface ViewPlan {
  part: (size: Size) => Box;
  patches: number;
  turns: number;
}

const MIDDLE_EDGE = 0.7 * Math.sqrt(WORKING_AREA);

function middle({ width, height }: Size): Box {
  const [left, top] = [width, height].map((side) => Math.max(0, Math.round((side - MIDDLE_EDGE) / 2)));
  return { left, top, width: width - 2 * left, height: height - 2 * top };
}

export const SAVED_VIEWS: ViewPlan = { part: whole, patches: 256, turns: 1 };

/** People aim at the thing that they search for, so the encoder sees the middle, every way up. */
export const QUERY_VIEWS: ViewPlan = { part: middle, patches: 144, turns: 4 };

const CENTRE_SPREAD = 0.25;

const SAMPLES = 4;

/** `samples` has 4 x 4 pixels for each patch. */
function presenceOf(samples: Picture, grid: Size): Float32Array {
  const gray = grayOf(samples);
  const stride = grid.width * SAMPLES;
  return new Float32Array(grid.width * grid.height).map((_, patch) => {
    const corner = SAMPLES * (Math.floor(patch / grid.width) * stride + (patch % grid.width));
    let [least, most] = [Infinity, -Infinity];
    for (let i = 0; i < SAMPLES * SAMPLES; i++) {
      const value = gray[corner + Math.floor(i / SAMPLES) * stride + (i % SAMPLES)];
      least = Math.min(least, value);
      most = Math.max(most, value);
    }
    return ramp(255 * (most - least), 1, 3);
  });
}

function salienceOf(attention: Float32Array, { width, height }: Size): Float32Array {
  const weights = attention.map((share, at) => {
    const offCentre = (((at % width) + 0.5) / width - 0.5) ** 2 + ((Math.floor(at / width) + 0.5) / height - 0.5) ** 2;
    return Math.sqrt(share) * Math.exp(-offCentre / (2 * CENTRE_SPREAD ** 2));
  });
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

/** `onView` is awaited after each pass of the encoder, and may reject to stop. */
export async function encodeViews(
  graphs: Graphs,
  picture: Picture,
  plan: ViewPlan,
  onView?: (done: number) => Promise<void>,
): Promise<View[]> {
  const box = plan.part(sizeOf(picture));
  const upright = sizeWithArea(box, plan.patches);
  const inPixels = { width: upright.width * PATCH_EDGE, height: upright.height * PATCH_EDGE };
  const images = await resizeAndTurn(graphs, picture, box, inPixels);
  const inSamples = { width: upright.width * SAMPLES, height: upright.height * SAMPLES };
  const samples = await resizeAndTurn(graphs, images[0], whole(inPixels), inSamples);
  const colours = await resizeAndTurn(graphs, samples[0], whole(inSamples), upright);
  const views: View[] = [];
  for (let turn = 0; turn < plan.turns; turn++) {
    const { tokens, attention } = await graphs.encoder.run({ image: images[turn] });
    const grid = sizeOf(colours[turn]);
    const salience = salienceOf(floatsOf(attention), grid);
    const presence = presenceOf(samples[turn], grid);
    views.push({ grid, tokens: floatsOf(tokens), salience, presence, colours: toBytes(colours[turn].data) });
    await onView?.(views.length);
  }
  return views;
}
