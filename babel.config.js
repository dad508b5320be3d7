const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without a version, Babel copies its newer helpers into every module that needs them.
    [
      'module:@react-native/babel-preset',
      {enableBabelRuntime: babelRuntimeVersion},
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Rewrites imports so that only the Paper components in use are bundled.
    production: {plugins: ['react-native-paper/babel']},
  },
};
