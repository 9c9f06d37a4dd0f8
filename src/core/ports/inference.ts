export interface Tensor {
  /** Must own its whole buffer: ONNX Runtime for phones ignores `byteOffset`. */
  data: Float32Array | Uint8Array | Int8Array | Int32Array;
  dims: readonly number[];
}

export interface InferenceSession {
  run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
}

/** Opens one of the bundled ONNX graphs, `assets/model/<graph>.onnx`. Rejects when it is absent or cannot load. */
export type OpenGraph = (graph: string) => Promise<InferenceSession>;
