// Preloaded into expo-doctor, which has no offline switch but passes over the checks whose request fails.
globalThis.fetch = () =>
  Promise.reject(new TypeError('fetch failed', { cause: new Error('This check runs offline.') }));
