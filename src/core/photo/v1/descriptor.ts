import type { Pixels } from '../../ports/imaging';

const EDGE = 64;
const GRID = 4;
const BINS = 8;
export const DESCRIPTOR_LENGTH = GRID * GRID * BINS;

/** A picture whose gray levels spread less than this is blank: stretching it would only describe noise. */
const LEAST_CONTRAST = 1;

/** For each of the 64 output lines, the source lines that it covers and the share of each. */
function coverage(length: number): [line: number, share: number][][] {
  const step = length / EDGE;
  return Array.from({ length: EDGE }, (_, index) => {
    const [start, end] = [index * step, (index + 1) * step];
    const lines: [number, number][] = [];
    for (let line = Math.floor(start); line < end; line++) {
      lines.push([line, (Math.min(end, line + 1) - Math.max(start, line)) / step]);
    }
    return lines;
  });
}

/** The 64 x 64 grayscale copy, with mean 0 and deviation 1. All zeros for a blank picture. */
export function normalizedGray({ data, width, height }: Pixels): Float32Array {
  const gray = new Float32Array(EDGE * EDGE);
  const columns = coverage(width);
  coverage(height).forEach((rows, y) => {
    columns.forEach((spans, x) => {
      let sum = 0;
      for (let i = 0; i < rows.length; i++) {
        for (let j = 0; j < spans.length; j++) {
          const at = 4 * (rows[i][0] * width + spans[j][0]);
          sum += rows[i][1] * spans[j][1] * (0.299 * data[at] + 0.587 * data[at + 1] + 0.114 * data[at + 2]);
        }
      }
      gray[y * EDGE + x] = sum;
    });
  });
  const mean = gray.reduce((sum, value) => sum + value, 0) / gray.length;
  const deviation = Math.sqrt(gray.reduce((sum, value) => sum + (value - mean) ** 2, 0) / gray.length);
  return deviation < LEAST_CONTRAST ? gray.fill(0) : gray.map((value) => (value - mean) / deviation);
}

export function quarterTurn(gray: Float32Array): Float32Array {
  return gray.map((_, at) => gray[(at % EDGE) * EDGE + EDGE - 1 - Math.floor(at / EDGE)]);
}

/** Gradient-orientation histograms in a 4 x 4 grid with 8 bins a cell, at unit length. */
export function gradientHistograms(gray: Float32Array): Float32Array {
  const histograms = new Float32Array(DESCRIPTOR_LENGTH);
  const cellEdge = EDGE / GRID;
  for (let y = 1; y < EDGE - 1; y++) {
    for (let x = 1; x < EDGE - 1; x++) {
      const at = y * EDGE + x;
      const across = gray[at + 1] - gray[at - 1];
      const down = gray[at + EDGE] - gray[at - EDGE];
      // Bins are centred on the axes, where a drawing's edges lie, so that rounding cannot move those between bins.
      const bin = (Math.round((Math.atan2(down, across) * BINS) / (2 * Math.PI)) + BINS) % BINS;
      const cell = Math.floor(y / cellEdge) * GRID + Math.floor(x / cellEdge);
      histograms[cell * BINS + bin] += Math.hypot(across, down);
    }
  }
  const length = Math.hypot(...histograms) || 1;
  return histograms.map((value) => value / length);
}
