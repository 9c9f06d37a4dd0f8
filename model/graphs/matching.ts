import { INT8_SCALE, VECTOR_LENGTH } from '@/core/photo/v2/sizes';
import { Graph } from '../onnx';

/**
 * In: `table` [rows, 640], int8; `queries` [640, views].
 * Out: `scores` [rows], each row's best product with a view.
 */
export function scanGraph(): Graph {
  const g = new Graph();
  const table = g.cast(g.input('table', 'int8', ['rows', VECTOR_LENGTH]), 'float');
  const products = g.matMul(table, g.input('queries', 'float', [VECTOR_LENGTH, 'views']));
  g.output('scores', g.op('ReduceMax', [products, [1]], { keepdims: 0 }));
  return g;
}

/**
 * In: `query` [n, length] and `saved` [m, length], unit vectors as int8.
 * Out: `partners` [n], each query row's nearest saved row; `queryBest` [n] and `savedBest` [m], the highest cosines.
 * The sums are of whole numbers and so exact, which makes the result the same on every platform.
 */
export function nearestGraph(): Graph {
  const g = new Graph();
  const [query, saved] = ['query', 'saved'].map((name) =>
    g.cast(g.input(name, 'int8', [name + 'Rows', 'length']), 'float'),
  );
  const products = g.op('Gemm', [query, saved], { transB: 1 });
  const partners = g.op('ArgMax', [products], { axis: 1 });
  g.output('partners', partners, 'int32');
  g.output('queryBest', g.div(g.op('GatherElements', [products, partners], { axis: 1 }), INT8_SCALE ** 2));
  g.output('savedBest', g.div(g.op('ReduceMax', [products, [0]]), INT8_SCALE ** 2));
  return g;
}
