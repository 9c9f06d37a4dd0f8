import type { Graphs } from './graphs';
import { ramp } from './numbers';
import { grayOf, resize, resizeAndTurn, sizeOf, toBytes, whole, type Box, type Picture, type Size } from './picture';
import { GLANCE_EDGE, MINIATURE_EDGE as EDGE } from './sizes';

const SQUARE = { width: EDGE, height: EDGE };

/** What a small copy of a photo tells at once. */
export interface Overview {
  /** 0 for a blank or blurred-out shot, 1 for any with sharp detail. */
  clarity: number;
  /** 0 for a grayscale photo, 1 for any with colour. */
  colourfulness: number;
  /** The photo without its plain margins. */
  content: Box;
  /** The whole photo in 16 x 16 grays, for each quarter turn. */
  glances: Uint8Array[];
}

/** Rounding and JPEG alone bend the gray levels about this much. */
const NOISE = 2 / 255;
const PLAIN = 8 / 255;

function surveyDetail(gray: Float32Array, { width, height }: Size, gain: number): { sharpness: number; content: Box } {
  let [bends, slopes] = [0, 0];
  let [left, top, right, bottom] = [EDGE, EDGE, 0, 0];
  for (let y = 1; y < EDGE - 1; y++) {
    for (let x = 1, at = y * EDGE + 1; x < EDGE - 1; x++, at++) {
      const bend = 4 * gray[at] - gray[at - 1] - gray[at + 1] - gray[at - EDGE] - gray[at + EDGE];
      const slope = (gray[at + 1] - gray[at - 1]) ** 2 + (gray[at + EDGE] - gray[at - EDGE]) ** 2;
      // Fourth powers, so that one sharp thing on a plain ground is enough.
      bends += bend ** 4;
      slopes += slope ** 2;
      if (slope < PLAIN ** 2) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  const norm = (sum: number) => (sum / (EDGE - 2) ** 2) ** 0.25;
  const span = (first: number, last: number, side: number) => {
    if (first > last) return [0, side];
    const [start, end] = [Math.max(0, first - 2), Math.min(EDGE, last + 3)].map((at) => Math.round((at * side) / EDGE));
    return [start, end - start];
  };
  const [across, down] = [span(left, right, width), span(top, bottom, height)];
  return {
    sharpness: (norm(bends) - NOISE * Math.sqrt(gain)) / (norm(slopes) + 1e-6),
    content: { left: across[0], width: across[1], top: down[0], height: down[1] },
  };
}

function rangeOf(values: Iterable<number>): number {
  let [least, most] = [Infinity, -Infinity];
  for (const value of values) {
    if (value < least) least = value;
    if (value > most) most = value;
  }
  return most - least;
}

function strongestTint({ data }: Picture): number {
  let tint = 0;
  for (let i = 0, n = data.length / 3; i < n; i++) {
    tint = Math.max(tint, Math.abs(data[i] - data[n + i]), Math.abs(data[2 * n + i] - data[n + i]));
  }
  return tint;
}

export async function overviewOf(graphs: Graphs, picture: Picture, gain: number): Promise<Overview> {
  const small = await resize(graphs, picture, SQUARE);
  const tiny = await resizeAndTurn(graphs, small, whole(SQUARE), { width: GLANCE_EDGE, height: GLANCE_EDGE });
  const glances = tiny.map((turned) => toBytes(grayOf(turned)));
  const gray = grayOf(small);
  const { sharpness, content } = surveyDetail(gray, sizeOf(picture), gain);
  // Sensor noise is sharp too, but it is faint up close and gone from afar.
  const contrast = Math.max(ramp(rangeOf(glances[0]) / gain, 4, 8), ramp((255 * rangeOf(gray)) / gain, 20, 32));
  return {
    clarity: ramp(sharpness, 0.25, 0.4) * contrast,
    colourfulness: ramp(strongestTint(tiny[0]), 0.01, 0.03),
    content,
    glances,
  };
}

export async function miniatureOf(graphs: Graphs, picture: Picture, content: Box): Promise<Uint8Array> {
  return toBytes((await resize(graphs, picture, SQUARE, content)).data);
}
