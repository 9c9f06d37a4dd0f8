// After onnxruntime-react-native's C++ binding, on the real runtime for Node. The library's own JavaScript runs on top.
const host = () => requireOnHost('onnxruntime-node');

let AppTensor;

/** The binding rejects with plain strings. */
const rejectingWithText = (promise) => promise.catch((error) => Promise.reject(error.message));

class Session {
  async loadModel(path) {
    this.session = await rejectingWithText(host().InferenceSession.create(path, { intraOpNumThreads: 2 }));
    const metadataOf = (names) => Array.from(names, (name) => ({ name, isTensor: false }));
    this.inputMetadata = metadataOf(this.session.inputNames);
    this.outputMetadata = metadataOf(this.session.outputNames);
  }

  async run(feeds) {
    const inputs = Object.entries(feeds).map(([name, { type, data, dims }]) => {
      // The binding reads from the start of the buffer, whatever the array's byteOffset.
      const fromStart = new data.constructor(data.buffer, 0, data.length);
      return [name, new (host().Tensor)(type, fromStart, dims)];
    });
    const outputs = await rejectingWithText(this.session.run(Object.fromEntries(inputs)));
    return Object.fromEntries(
      Object.entries(outputs).map(([name, { type, data, dims }]) => [name, new AppTensor(type, data, dims)]),
    );
  }

  dispose() {
    void this.session.release();
  }
}

export const Onnxruntime = {
  install() {
    globalThis.OrtApi = {
      listSupportedBackends: () => [{ name: 'cpu' }],
      initOrtOnce: (_logLevel, Tensor) => (AppTensor = Tensor),
      createInferenceSession: () => new Session(),
    };
    return true;
  },
};
