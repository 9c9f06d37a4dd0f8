/** A matrix stored row by row as int8, with a scale for each column. */
export interface Quantized {
  values: Int8Array;
  scales: Float32Array;
}

export function quantize(matrix: Float32Array, columns: number): Quantized {
  const scales = new Float32Array(columns).fill(1e-20);
  for (let i = 0; i < matrix.length; i++)
    scales[i % columns] = Math.max(scales[i % columns], Math.abs(matrix[i]) / 127);
  const values = new Int8Array(matrix.length);
  for (let i = 0; i < matrix.length; i++) values[i] = Math.round(matrix[i] / scales[i % columns]);
  return { values, scales };
}
