/** A spot at (x, y) in the saved photo that is at (u, v) in the query. */
export interface Correspondence {
  x: number;
  y: number;
  u: number;
  v: number;
}

/** Maps the saved photo onto the query: a 3 x 3 matrix, row by row. */
export type Homography = readonly number[];

export function project(h: Homography, x: number, y: number): { u: number; v: number } {
  const depth = h[6] * x + h[7] * y + h[8];
  return { u: (h[0] * x + h[1] * y + h[2]) / depth, v: (h[3] * x + h[4] * y + h[5]) / depth };
}

export function compose(a: Homography, b: Homography): Homography {
  return a.map((_, at) => {
    const [row, column] = [at - (at % 3), at % 3];
    return a[row] * b[column] + a[row + 1] * b[column + 3] + a[row + 2] * b[column + 6];
  });
}

export const scaling = (across: number, down: number, left = 0, top = 0): Homography => [
  across,
  0,
  left,
  0,
  down,
  top,
  0,
  0,
  1,
];

/** How much the map enlarges lengths at a spot, and how unevenly: 1 keeps shapes, 0 or less flattens or mirrors them. */
export function stretchAt(h: Homography, x: number, y: number): { zoom: number; evenness: number } {
  const [here, right, below] = [project(h, x, y), project(h, x + 1, y), project(h, x, y + 1)];
  const [a, b, c, d] = [right.u - here.u, below.u - here.u, right.v - here.v, below.v - here.v];
  const area = a * d - b * c;
  return { zoom: Math.sqrt(Math.abs(area)), evenness: (2 * area) / (a * a + b * b + c * c + d * d + 1e-12) };
}

const UNKNOWNS = 8;
const ROW = UNKNOWNS + 1;
/** Brings positions near 1, so that the equations are well conditioned. */
const UNIT = 200;

/**
 * Solves normal equations in place. They are positive definite, so no pivoting is needed. A search does this up to
 * five times for each candidate, and without a JIT a matrix library takes longer.
 */
function solve(system: Float64Array): number[] {
  for (let pivot = 0; pivot < UNKNOWNS; pivot++) {
    for (let row = 0; row < UNKNOWNS; row++) {
      if (row === pivot) continue;
      const factor = system[row * ROW + pivot] / system[pivot * ROW + pivot];
      for (let column = pivot; column < ROW; column++)
        system[row * ROW + column] -= factor * system[pivot * ROW + column];
    }
  }
  return Array.from({ length: UNKNOWNS }, (_, row) => system[row * ROW + UNKNOWNS] / system[row * ROW + row]);
}

/** The least-squares map. `stiffness` holds back perspective, which a few spots cannot tell from noise. */
export function fitHomography(spots: Correspondence[], stiffness: number): Homography {
  const mean = { x: 0, y: 0, u: 0, v: 0 };
  for (const { x, y, u, v } of spots) {
    mean.x += x / spots.length;
    mean.y += y / spots.length;
    mean.u += u / spots.length;
    mean.v += v / spots.length;
  }
  const system = new Float64Array(UNKNOWNS * ROW);
  const addEquation = (terms: number[]) => {
    for (let row = 0; row < UNKNOWNS; row++) {
      const term = terms[row];
      if (term !== 0) for (let column = 0; column < ROW; column++) system[row * ROW + column] += term * terms[column];
    }
  };
  for (const spot of spots) {
    const x = (spot.x - mean.x) / UNIT;
    const y = (spot.y - mean.y) / UNIT;
    const u = (spot.u - mean.u) / UNIT;
    const v = (spot.v - mean.v) / UNIT;
    addEquation([x, y, 1, 0, 0, 0, -u * x, -u * y, u]);
    addEquation([0, 0, 0, x, y, 1, -v * x, -v * y, v]);
  }
  for (let row = 0; row < UNKNOWNS; row++) system[row * ROW + row] += row < 6 ? 1e-6 : stiffness;
  const centred = compose([...solve(system), 1], scaling(1 / UNIT, 1 / UNIT, -mean.x / UNIT, -mean.y / UNIT));
  return compose(scaling(UNIT, UNIT, mean.u, mean.v), centred);
}

export function within<Spot extends Correspondence>(spots: Spot[], h: Homography, tolerance: number): Spot[] {
  return spots.filter((spot) => {
    const { u, v } = project(h, spot.x, spot.y);
    return (u - spot.u) ** 2 + (v - spot.v) ** 2 < tolerance * tolerance;
  });
}
