const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { DRUMO_API_URL: apiUrl = '' } = process.env;

function assertReleaseApiUrl() {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `DRUMO_API_URL is "${apiUrl}"; a release build requires an https URL`
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // The npm workspace hoists packages to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Babel inlines the URL, so a new one must invalidate the transform cache.
  cacheVersion: `api:${apiUrl}`,
  transformer: {
    async getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) assertReleaseApiUrl();
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependencies
      );
    },
  },
});
