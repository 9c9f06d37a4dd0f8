import { PATCH_EDGE, TOKEN_LENGTH as WIDTH } from '@/core/photo/v2/sizes';
import { END, Graph, type Value } from '../onnx';
import { quantize } from '../quantize';

const BLOCKS = 12;
const HEADS = 6;
const HEAD_WIDTH = WIDTH / HEADS;
const POSITIONS = 37;
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];

/**
 * DINOv2-small.
 * In: `image` [1, 3, height, width], from 0 to 1, each side a multiple of 14.
 * Out: `tokens` [1 + patches, 384], the class token first; `attention` [patches], the class token's in the last block.
 */
export function encoderGraph(weight: (name: string) => Float32Array): Graph {
  const g = new Graph();

  /** ONNX Runtime folds the Cast and Mul when it loads the graph, so int8 costs no time. */
  function int8Matrix(matrix: Float32Array, columns: number): Value {
    const { values, scales } = quantize(matrix, columns);
    return g.mul(g.cast(g.constant(values, [matrix.length / columns, columns]), 'float'), g.constant(scales));
  }

  function linear(x: Value, name: string, gain: (output: number) => number = () => 1): Value {
    const [weights, bias] = [weight(`${name}.weight`), weight(`${name}.bias`)];
    const [outputs, inputs] = [bias.length, weights.length / bias.length];
    const matrix = weights.map((_, i) => weights[(i % outputs) * inputs + Math.floor(i / outputs)] * gain(i % outputs));
    return g.op('Gemm', [x, int8Matrix(matrix, outputs), g.constant(bias.map((value, i) => value * gain(i)))]);
  }

  function layerNorm(x: Value, name: string): Value {
    const [scale, bias] = ['weight', 'bias'].map((part) => g.constant(weight(`${name}.${part}`)));
    return g.op('LayerNormalization', [x, scale, bias], { epsilon: { float: 1e-6 } });
  }

  /** Resizing an identity matrix gives the bicubic weights, and two products are far quicker than Resize itself. */
  function positions(table: Float32Array, rows: Value, columns: Value): Value {
    const identity = g.table(POSITIONS, POSITIONS, (row, column) => Number(row === column));
    const bicubic = (size: Value) =>
      g.op('Resize', [identity, '', '', g.concat([size, [POSITIONS]], 0)], { mode: 'cubic' });
    const down = g.matMul(bicubic(rows), g.constant(table, [POSITIONS, POSITIONS * WIDTH]));
    return g.reshape(g.matMul(bicubic(columns), g.reshape(down, [-1, POSITIONS, WIDTH])), [-1, WIDTH]);
  }

  const image = g.input('image', 'float', [1, 3, 'height', 'width']);
  const normalized = g.div(g.sub(image, g.floats(MEAN, [3, 1, 1])), g.floats(DEVIATION, [3, 1, 1]));
  const projection = 'embeddings.patch_embeddings.projection';
  const kernels = g.constant(weight(`${projection}.weight`), [WIDTH, 3, PATCH_EDGE, PATCH_EDGE]);
  const grid = g.op('Conv', [normalized, kernels, g.constant(weight(`${projection}.bias`))], {
    strides: [PATCH_EDGE, PATCH_EDGE],
  });
  const table = weight('embeddings.position_embeddings');
  const patches = g.add(
    g.transpose(g.reshape(grid, [WIDTH, -1]), [1, 0]),
    positions(table.subarray(WIDTH), g.shape(grid, 2, 3), g.shape(grid, 3, 4)),
  );
  const classToken = weight('embeddings.cls_token').map((value, i) => value + table[i]);
  let x = g.concat([g.constant(classToken, [1, WIDTH]), patches], 0);

  let attention = '';
  for (let block = 0; block < BLOCKS; block++) {
    const name = `encoder.layer.${block}`;
    const [scale1, scale2] = [1, 2].map((n) => weight(`${name}.layer_scale${n}.lambda1`));
    const normed = layerNorm(x, `${name}.norm1`);
    const heads = (part: string, perm: number[], gain = 1) =>
      g.transpose(
        g.reshape(
          linear(normed, `${name}.attention.attention.${part}`, () => gain),
          [-1, HEADS, HEAD_WIDTH],
        ),
        perm,
      );
    attention = g.op('Softmax', [g.matMul(heads('query', [1, 0, 2], HEAD_WIDTH ** -0.5), heads('key', [1, 2, 0]))]);
    const mixed = g.reshape(g.transpose(g.matMul(attention, heads('value', [1, 0, 2])), [1, 0, 2]), [-1, WIDTH]);
    x = g.add(
      x,
      linear(mixed, `${name}.attention.output.dense`, (i) => scale1[i]),
    );
    const hidden = g.op('Gelu', [linear(layerNorm(x, `${name}.norm2`), `${name}.mlp.fc1`)]);
    x = g.add(
      x,
      linear(hidden, `${name}.mlp.fc2`, (i) => scale2[i]),
    );
  }
  g.output('tokens', layerNorm(x, 'layernorm'));
  g.output('attention', g.reshape(g.mean(g.slice(g.slice(attention, 1, 0, 1), 2, 1, END), [0]), [-1]));
  return g;
}
