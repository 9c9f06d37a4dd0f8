import * as ort from 'onnxruntime-web/wasm';

import type { GraphName } from '@/core/photo/v2/graphs';
import type { InferenceSession, OpenGraph } from '@/core/ports/inference';

import { preferWhenEqual } from './accelerate';
import { adaptSession } from './ortSession';

/** The one graph that is large enough to gain from a GPU. */
const ENCODER: GraphName = 'encoder';
const RUNTIME_FOLDER = '/workers/';

// It takes half the cores, up to four, on a cross-origin isolated page, and one thread elsewhere.
ort.env.wasm.wasmPaths = RUNTIME_FOLDER;
ort.env.logLevel = 'error';

const addressOf = (graph: string): string => `/model/${graph}.onnx`;

export async function openOnCpu(graph: string): Promise<InferenceSession> {
  const session = await ort.InferenceSession.create(addressOf(graph), { executionProviders: ['wasm'] });
  return adaptSession(session, ort.Tensor);
}

async function openOnGpu(graph: string): Promise<InferenceSession> {
  const gpuOrt = await import('onnxruntime-web/webgpu');
  Object.assign(gpuOrt.env.wasm, { wasmPaths: RUNTIME_FOLDER, numThreads: 1 });
  gpuOrt.env.logLevel = 'error';
  const options = { executionProviders: ['webgpu'], logSeverityLevel: 3 } as const;
  return adaptSession(await gpuOrt.InferenceSession.create(addressOf(graph), options), gpuOrt.Tensor);
}

async function hasGpu(): Promise<boolean> {
  const adapter = await navigator.gpu?.requestAdapter().catch(() => null);
  return !!adapter && !adapter.info?.isFallbackAdapter;
}

export const openGraph: OpenGraph = async (graph) => {
  const onCpu = await openOnCpu(graph);
  return graph === ENCODER && (await hasGpu()) ? preferWhenEqual(openOnGpu(graph), onCpu) : onCpu;
};
