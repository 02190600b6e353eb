const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveForReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
