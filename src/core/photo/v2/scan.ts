import { stopIfCancelled } from '../../task';
import { ROWS_PER_CHUNK } from '../vectorTable';
import type { QueryFeatures } from './features';
import { floatsOf, type Graphs } from './graphs';
import { GIST_LENGTH, INT8_SCALE, VECTOR_LENGTH } from './sizes';

const GIST_SHARE = 0.6;

/** For each row of the chunks, a blend of its two cosines with the query's closest view. It only picks candidates. */
export async function scan(
  graphs: Graphs,
  { views }: QueryFeatures,
  chunks: Uint8Array[],
  signal?: AbortSignal,
): Promise<Float32Array> {
  const columns = new Float32Array(VECTOR_LENGTH * views.length);
  views.forEach(({ vector }, view) => {
    vector.forEach((value, i) => {
      columns[i * views.length + view] = (value * (i < GIST_LENGTH ? GIST_SHARE : 1 - GIST_SHARE)) / INT8_SCALE ** 2;
    });
  });
  const queries = { data: columns, dims: [VECTOR_LENGTH, views.length] };
  const scores = new Float32Array(chunks.length * ROWS_PER_CHUNK);
  for (const [index, { buffer }] of [...chunks].entries()) {
    stopIfCancelled(signal);
    const table = { data: new Int8Array(buffer), dims: [ROWS_PER_CHUNK, VECTOR_LENGTH] };
    scores.set(floatsOf((await graphs.scan.run({ table, queries })).scores), index * ROWS_PER_CHUNK);
  }
  return scores;
}
