const { TestEnvironment } = require('jest-environment-node');

/** ONNX Runtime's addon returns Node's own typed arrays, and then refuses them unless they are the test's too. */
module.exports = class extends TestEnvironment {
  constructor(...settings) {
    super(...settings);
    Object.assign(this.global, { ArrayBuffer, Float32Array, Int8Array, Int32Array, Uint8Array });
  }
};
