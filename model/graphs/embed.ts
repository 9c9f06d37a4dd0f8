import {
  INT8_SCALE,
  KEYPOINTS,
  PATCH_LENGTH,
  RAW_DESCRIPTOR_LENGTH,
  TOKEN_LENGTH,
  WORD_LENGTH,
  WORDS,
} from '@/core/photo/v2/sizes';
import { END, Graph, type Value } from '../onnx';
import type { Projection, Whitening } from '../whitening';

/** Brings the pooled patches, a unit vector, to about the class token's size. */
const POOLED_GAIN = 60;

/**
 * Applies all that is fitted to one view and its photo's keypoints.
 * In: `tokens` [1 + patches, 384]; `salience` [1, patches]; `presence` [patches, 1]; `blobs` [keypoints, 128], with zeros for none.
 * Out, as int8: `vector` [1, 640]; `patches` [patches, 128]; `descriptors` [keypoints, 64].
 * Out, for fitting: `gist` [1, 768] and `texture` [1, 256], the vector's two parts before they are whitened.
 */
export function embedGraph(whitening: Whitening): Graph {
  const g = new Graph();
  const whiten = (rows: Value, { mean, axes }: Projection) =>
    g.unit(g.matMul(g.sub(rows, g.constant(mean)), g.constant(axes, [mean.length, axes.length / mean.length])));
  const outputInt8 = (name: string, rows: Value) =>
    g.output(name, g.op('Clip', [g.op('Round', [g.mul(rows, INT8_SCALE)]), -127, 127]), 'int8');

  const tokens = g.input('tokens', 'float', ['tokens', TOKEN_LENGTH]);
  const presence = g.input('presence', 'float', ['patches', 1]);
  const patches = g.mul(whiten(g.slice(tokens, 0, 1, END), whitening.patch), presence);
  const pooled = g.unit(g.matMul(g.input('salience', 'float', [1, 'patches']), patches));
  const gist = g.concat([g.slice(tokens, 0, 0, 1), g.mul(pooled, POOLED_GAIN)], 1);

  // VLAD: for each word, the sum of how the descriptors nearest to it differ from it.
  const blobs = g.input('blobs', 'float', [KEYPOINTS, RAW_DESCRIPTOR_LENGTH]);
  const descriptors = whiten(blobs, whitening.descriptor);
  const heads = g.unit(g.slice(descriptors, 1, 0, WORD_LENGTH));
  const words = g.constant(whitening.words, [WORDS, WORD_LENGTH]);
  const nearestWord = g.op('Hardmax', [g.op('Gemm', [heads, g.unit(words)], { transB: 1 })]);
  const members = g.transpose(g.mul(nearestWord, g.sum(g.square(blobs), [1])), [1, 0]);
  const residuals = g.unit(g.sub(g.matMul(members, heads), g.mul(g.sum(members, [1]), words)));
  const texture = g.reshape(residuals, [1, -1]);

  outputInt8('vector', g.concat([whiten(gist, whitening.gist), whiten(texture, whitening.texture)], 1));
  outputInt8('patches', g.mul(g.unit(g.slice(patches, 1, 0, PATCH_LENGTH)), presence));
  outputInt8('descriptors', descriptors);
  g.output('gist', gist);
  g.output('texture', texture);
  return g;
}
