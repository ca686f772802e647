jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({
    transformer: { getTransformOptions: async () => 'default options' },
  }),
  mergeConfig: (_defaults: object, overrides: object) => overrides,
}));

function getTransformOptions(apiUrl: string | undefined, isDebug: boolean) {
  jest.replaceProperty(process, 'env', { DRUMO_API_URL: apiUrl });
  jest.resetModules();
  const { transformer } = jest.requireActual('../metro.config');
  return transformer.getTransformOptions([], { dev: isDebug });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'http://api.drumo.example', 'api.drumo.example'])(
  'refuses a release bundle for DRUMO_API_URL %s',
  async apiUrl => {
    await expect(getTransformOptions(apiUrl, false)).rejects.toThrow(
      'a release build requires an https URL'
    );
  }
);

it('builds a release bundle for an https URL', async () => {
  expect(await getTransformOptions('https://api.drumo.example', false)).toBe(
    'default options'
  );
});

it('builds a debug bundle without the setting', async () => {
  expect(await getTransformOptions(undefined, true)).toBe('default options');
});
