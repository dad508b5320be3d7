const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** These packages' React Native builds are ES modules or need a browser's networking. */
const NODE_BUILD_PATTERN =
  /^(firebase|@firebase\/|@grpc\/|lucide-react-native|uuid$)/;

module.exports = (request, options) => {
  if (NODE_BUILD_PATTERN.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveWithReanimated(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWithPreset(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
