module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel inlines its newer helpers into every module.
      {enableBabelRuntime: require('@babel/runtime/package.json').version},
    ],
  ],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro does no tree shaking; this drops the unused Paper components. It has
    // no mapping for MD3LightTheme or MD3DarkTheme, which import all of Paper.
    production: {plugins: ['react-native-paper/babel']},
  },
};
