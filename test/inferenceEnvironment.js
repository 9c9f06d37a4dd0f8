const { TestEnvironment } = require('jest-environment-node');

/**
 * For tests that run ONNX Runtime. Its addon aborts the process when a second test file starts it, so each file mocks
 * the package with `onnxRuntimeOnHost`, the one copy outside Jest's sandbox. That copy takes only Node's own arrays.
 */
module.exports = class extends TestEnvironment {
  constructor(...settings) {
    super(...settings);
    const onnxRuntimeOnHost = require('onnxruntime-node');
    Object.assign(this.global, { onnxRuntimeOnHost, ArrayBuffer, Float32Array, Int8Array, Int32Array, Uint8Array });
  }
};
