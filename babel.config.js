module.exports = {
  presets: ['module:@react-native/babel-preset'],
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
