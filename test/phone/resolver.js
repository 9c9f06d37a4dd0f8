const resolve = require('react-native-reanimated/jest/resolver');

/** Jest always offers packages the "node" condition, and Metro never does. */
module.exports = (request, options) =>
  resolve(request, { ...options, conditions: options.conditions?.filter((name) => name !== 'node') });
