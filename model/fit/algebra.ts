import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { Graph } from '../onnx';
import { openSession } from '../runtime';

export type Rows = Float32Array[];

let product: ReturnType<typeof openSession> | undefined;

function productGraph(): Uint8Array {
  const g = new Graph();
  const [a, b] = ['a', 'b'].map((name) => g.input(name, 'float', ['rows', `${name}Columns`]));
  g.output('product', g.op('Gemm', [a, b], { transA: 1 }));
  return g.encode();
}

export function flatten(rows: ArrayLike<number>[]): Float32Array {
  const flat = new Float32Array(rows.length * rows[0].length);
  rows.forEach((row, i) => flat.set(row, i * row.length));
  return flat;
}

export function toRows(flat: Float32Array, length: number): Rows {
  return Array.from({ length: flat.length / length }, (_, i) => flat.subarray(i * length, (i + 1) * length));
}

/** The transpose of `a`, times `b`. ONNX Runtime multiplies natively, and ml-matrix would in JavaScript. */
export async function crossProduct(a: Rows, b: Rows): Promise<Rows> {
  const tensor = (rows: Rows) => ({ data: flatten(rows), dims: [rows.length, rows[0].length] });
  const output = await (await (product ??= openSession(productGraph()))).run({ a: tensor(a), b: tensor(b) });
  return toRows(output.product.data as Float32Array, b[0].length);
}

export const transpose = (rows: Rows): Rows => Array.from(rows[0], (_, i) => Float32Array.from(rows, (row) => row[i]));
export const minus = (a: Float32Array, b: Float32Array): Float32Array => a.map((value, i) => value - b[i]);

export function unit(row: Float32Array): Float32Array {
  const length = Math.hypot(...row) || 1;
  return row.map((value) => value / length);
}

export function meanOf(rows: Rows): Float32Array {
  const sum = new Float64Array(rows[0].length);
  for (const row of rows) for (let i = 0; i < sum.length; i++) sum[i] += row[i];
  return Float32Array.from(sum, (value) => value / rows.length);
}

/** The mean outer product of the rows: their covariance, if they are centred. */
export async function scatterOf(rows: Rows): Promise<Rows> {
  return (await crossProduct(rows, rows)).map((row) => row.map((value) => value / rows.length));
}

/** A symmetric matrix's eigenvectors, the one with the largest value first. */
export function principalAxes(matrix: Rows): { value: number; axis: Float32Array }[] {
  const rows = matrix.map((row) => [...row]);
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(new Matrix(rows), {
    assumeSymmetric: true,
  });
  return realEigenvalues
    .map((value, i) => ({ value: Math.max(0, value), axis: Float32Array.from(eigenvectorMatrix.getColumn(i)) }))
    .sort((a, b) => b.value - a.value);
}
