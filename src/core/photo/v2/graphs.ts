import type { InferenceSession, OpenGraph, Tensor } from '../../ports/inference';

/** Each is bundled as `assets/model/<name>.onnx`. `model/graphs` builds them, and says what each takes and gives. */
export const GRAPH_NAMES = ['unpack', 'resize', 'encoder', 'keypoints', 'embed', 'scan', 'nearest', 'overlay'] as const;

export type GraphName = (typeof GRAPH_NAMES)[number];
export type Graphs = Record<GraphName, InferenceSession>;

export async function openGraphs(open: OpenGraph): Promise<Graphs> {
  const sessions: Partial<Graphs> = {};
  // One at a time: ONNX Runtime for the web cannot create two sessions at once.
  for (const name of GRAPH_NAMES) sessions[name] = await open(name);
  return sessions as Graphs;
}

export const floatsOf = (tensor: Tensor): Float32Array => tensor.data as Float32Array;
export const integers = (...values: number[]): Tensor => ({ data: Int32Array.from(values), dims: [values.length] });
