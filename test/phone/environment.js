const { TestEnvironment } = require('jest-expo/src/preset/nativeEnvironment');
const vm = require('node:vm');

// Errs on the side of removing: the newest of these differ between Hermes releases.
const HERMES_LACKS = [
  ...['WebAssembly', 'crypto', 'Buffer', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry'],
  ...['ReadableStream', 'WritableStream', 'TransformStream', 'CompressionStream', 'DecompressionStream'],
  ...['BroadcastChannel', 'MessageChannel', 'localStorage', 'sessionStorage'],
  ...['PluralRules', 'Segmenter', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames'].map(
    (name) => `Intl.${name}`,
  ),
  ...['toSorted', 'toReversed', 'toSpliced', 'with'].map((name) => `Array.prototype.${name}`),
  ...['map', 'filter', 'take', 'drop', 'flatMap', 'reduce', 'toArray', 'forEach', 'some', 'every', 'find'].map(
    (name) => `Iterator.prototype.${name}`,
  ),
  ...['union', 'intersection', 'difference', 'isSubsetOf'].map((name) => `Set.prototype.${name}`),
  ...['String.prototype.isWellFormed', 'String.prototype.toWellFormed'],
  ...['Array.fromAsync', 'Object.groupBy', 'Map.groupBy', 'Promise.withResolvers', 'Promise.try', 'RegExp.escape'],
];

const BYTES = ['ArrayBuffer', 'Uint8Array', 'Int8Array', 'Int32Array', 'Float32Array'];

class Utf8OnlyDecoder extends TextDecoder {
  constructor(...args) {
    super(...args);
    if (this.encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${args[0]}`);
  }
}

/** jest-expo's environment, without what a phone's JavaScript engine lacks. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    vm.runInContext(HERMES_LACKS.map((name) => `delete globalThis.${name}`).join(';'), this.context);
    this.global.TextDecoder = Utf8OnlyDecoder;
    // React Native defines this at start-up, and its Jest preset does not.
    this.global.self = this.global;
    // The app has nothing to ask of a network. A test that needs a server of its own brings its own way there.
    this.global.fetch = this.global.WebSocket = function refuse() {
      throw new Error('The app tried to use the network.');
    };
    // The stand-ins play native code, so their libraries run outside the stripped engine, and share its byte types.
    this.global.requireOnHost = require;
    for (const name of BYTES) this.global[name] = globalThis[name];

    this.timers = [];
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        this.timers.push(globalThis[name](...args));
        return this.timers.at(-1);
      };
    }
  }

  /** Ends the app as a phone does, with its toasts' and its background work's timers. */
  teardown() {
    this.timers.forEach(clearTimeout);
    return super.teardown();
  }
};
