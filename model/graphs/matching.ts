import { INT8_SCALE, VECTOR_LENGTH } from '@/core/photo/v2/sizes';
import { Graph, type Value } from '../onnx';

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
 * Unsigned bytes multiply exactly on every platform, and in WebAssembly nearly twice as fast as floats.
 */
export function nearestGraph(): Graph {
  const g = new Graph();
  const unsigned = (name: string) =>
    g.cast(g.add(g.cast(g.input(name, 'int8', [`${name}Rows`, 'length']), 'float'), 128), 'uint8');
  const zero = g.cast(g.floats([128], []), 'uint8');
  const products = g.op('MatMulInteger', [unsigned('query'), g.transpose(unsigned('saved'), [1, 0]), zero, zero]);
  const cosines = (values: Value) => g.div(g.cast(values, 'float'), INT8_SCALE ** 2);
  const partners = g.op('ArgMax', [products], { axis: 1 });
  g.output('partners', partners, 'int32');
  g.output('queryBest', cosines(g.op('GatherElements', [products, partners], { axis: 1 })));
  g.output('savedBest', cosines(g.op('ReduceMax', [products, [0]])));
  return g;
}
