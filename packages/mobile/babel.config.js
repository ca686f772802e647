module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['DRUMO_API_URL'] }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Given the @babel/runtime version, Babel imports its newer helpers
      // instead of copying them into each module.
      presets: [
        [
          'module:@react-native/babel-preset',
          { enableBabelRuntime: '^7.25.0' },
        ],
      ],
    },
  },
};
