import type { InferenceSession, Tensor } from '@/core/ports/inference';

type Tensors = Record<string, Tensor>;

/** Far above the rounding of 32-bit floats, and far below what moves a percentage. */
const TOLERANCE = 1e-3;

/** The largest distance between two outputs of one name, relative to the expected one's length. */
function relativeError(actual: Tensors, expected: Tensors): number {
  const errors = Object.entries(expected).map(([name, { data }]) => {
    const other = actual[name].data;
    let distance = 0;
    let length = 0;
    for (let i = 0; i < data.length; i++) {
      distance += (data[i] - other[i]) ** 2;
      length += data[i] ** 2;
    }
    return distance === 0 ? 0 : Math.sqrt(distance / length);
  });
  return Math.max(...errors);
}

async function timed(session: InferenceSession, inputs: Tensors): Promise<{ outputs: Tensors; ms: number }> {
  const start = performance.now();
  return { outputs: await session.run(inputs), ms: performance.now() - start };
}

/**
 * Runs on `trusted` until `candidate` has loaded and, on a real input, has given the same outputs sooner. Goes back for
 * good at the candidate's first error. The trial runs in the background, so a slow GPU never delays a search.
 */
export function preferWhenEqual(candidate: Promise<InferenceSession>, trusted: InferenceSession): InferenceSession {
  let untried: InferenceSession | undefined;
  let proven: InferenceSession | undefined;
  void candidate.then(
    (session) => (untried = session),
    () => {},
  );

  async function trial(session: InferenceSession, inputs: Tensors, outputs: Tensors, ms: number): Promise<void> {
    // The first run compiles shaders.
    await session.run(inputs);
    const result = await timed(session, inputs);
    if (result.ms < ms && relativeError(result.outputs, outputs) <= TOLERANCE) proven = session;
  }

  return {
    async run(inputs) {
      try {
        if (proven) return await proven.run(inputs);
      } catch {
        proven = undefined;
      }
      const { outputs, ms } = await timed(trusted, inputs);
      // Copies, because the caller reuses its buffers.
      if (untried) trial(untried, copyOf(inputs), copyOf(outputs), ms).catch(() => {});
      untried = undefined;
      return outputs;
    },
  };
}

function copyOf(tensors: Tensors): Tensors {
  return Object.fromEntries(
    Object.entries(tensors).map(([name, { data, dims }]) => [name, { data: data.slice(), dims }]),
  );
}
