// Serves the app in a browser through react-native-web. PREVIEW_API_URL is the
// server behind the `/api` proxy.
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';
import { API_PATH, OFFLINE_COOKIE } from './apiProxy.mts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const RESOLVED_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Runs Reanimated's Babel plugin on the modules that declare worklets. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.[jt]sx?$/,
          // In a browser only the callers of these libraries need the plugin.
          exclude: /node_modules\/react-native-(reanimated|worklets)\//,
        },
        code: /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|with(Timing|Spring)|Gesture\.\w+)[(<]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: import.meta.dirname,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

function createApiProxy(target: string): ProxyOptions {
  return {
    target,
    rewrite: path => path.slice(API_PATH.length),
    bypass(request) {
      if (!request.headers.cookie?.includes(`${OFFLINE_COOKIE}=true`)) return;
      request.socket.destroy();
      return false;
    },
  };
}

export default defineConfig(() => {
  const apiUrl = process.env.PREVIEW_API_URL ?? 'http://localhost:3000';
  return {
    root: import.meta.dirname,
    clearScreen: false,
    plugins: [createWorkletsPlugin()],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'import.meta.env.PREVIEW_API_URL': JSON.stringify(apiUrl),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: RESOLVED_EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react-native-svg'],
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: RESOLVED_EXTENSIONS },
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
      port: 5173,
      strictPort: true,
      proxy: { [`${API_PATH}/`]: createApiProxy(apiUrl) },
    },
  };
});
