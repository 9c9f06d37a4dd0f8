import type * as Ort from 'onnxruntime-common';

import type { InferenceSession, Tensor } from '@/core/ports/inference';

/** ONNX Runtime has one API on every platform, but each build accepts only its own `Tensor` class. */
export function adaptSession(session: Ort.InferenceSession, OrtTensor: Ort.TensorConstructor): InferenceSession {
  return {
    async run(inputs) {
      const feeds: Record<string, Ort.Tensor> = {};
      for (const [name, { data, dims }] of Object.entries(inputs)) feeds[name] = new OrtTensor(data as never, dims);
      return (await session.run(feeds)) as unknown as Record<string, Tensor>;
    },
  };
}
