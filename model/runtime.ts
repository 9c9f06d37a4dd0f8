import * as ort from 'onnxruntime-node';
import type { InferenceSession, OpenGraph, Tensor } from '@/core/ports/inference';
import { graphFile } from './files';

const TYPES = { Float32Array: 'float32', Uint8Array: 'uint8', Int8Array: 'int8', Int32Array: 'int32' } as const;

/** Runs a graph in Node, on one thread: the commands here use a process for each core. */
export async function openSession(model: string | Uint8Array): Promise<InferenceSession> {
  const options = { intraOpNumThreads: 1 };
  const session = await (typeof model === 'string'
    ? ort.InferenceSession.create(model, options)
    : ort.InferenceSession.create(model, options));
  return {
    async run(inputs) {
      const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [
        name,
        new ort.Tensor(TYPES[data[Symbol.toStringTag]], data, dims),
      ]);
      const outputs = Object.entries(await session.run(Object.fromEntries(feeds)));
      return Object.fromEntries(outputs.map(([name, { data, dims }]) => [name, { data, dims } as Tensor]));
    },
  };
}

export const openGraph: OpenGraph = (graph) => openSession(graphFile(graph));
