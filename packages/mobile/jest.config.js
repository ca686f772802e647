// These packages ship ES modules, JSX or TypeScript.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'phosphor-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpTests.ts'],
  moduleNameMapper: {
    // Its compiled build cannot be processed by the worklets plugin.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  // The first test of a file also transforms the modules that load lazily.
  testTimeout: 60_000,
};
