// Builds and checks both release bundles, with no Android or iOS SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  checkAutolinking,
  checkCodegen,
  type Platform,
} from './checkNativeModules';
import { PROJECT_DIRECTORY, runReactNative } from './runReactNative';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 5;
const DEV_SOURCE_PATTERN = /^(dev|test)\/|^src\/.*__tests__\//;

const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const apiUrl = (process.env.DRUMO_API_URL ??= 'https://api.drumo.example');

function measureMegabytes(filePath: string): number {
  return statSync(filePath).size / BYTES_PER_MEGABYTE;
}

function buildBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Metro's cache does not notice a change to babel.config.js.
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkBundle(bundlePath: string) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source => DEV_SOURCE_PATTERN.test(source.replaceAll('\\', '/')));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(apiUrl)) {
    throw new Error(`${bundlePath} does not contain DRUMO_API_URL ${apiUrl}`);
  }
  const megabytes = measureMegabytes(bundlePath);
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(
      `${bundlePath} is ${megabytes} MB, expected at most ${MAX_BUNDLE_MEGABYTES}`
    );
  }
}

/** Returns the bytecode's path, or undefined on a host that has no hermesc. */
function compileBytecode(bundlePath: string): string | undefined {
  const hermescPath = HERMESC_PATHS[`${process.platform}-${process.arch}`];
  if (!hermescPath) return undefined;

  const packagePath = require.resolve('hermes-compiler/package.json');
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(path.join(path.dirname(packagePath), 'hermesc', hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

for (const platform of ['android', 'ios'] as const) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const linkedCount = checkAutolinking(platform);
  checkCodegen(platform, outputDirectory);
  console.log(`${platform}: ${linkedCount} packages linked, codegen succeeded`);

  const bundlePath = buildBundle(platform, outputDirectory);
  checkBundle(bundlePath);
  console.log(
    `${platform}: bundle ${measureMegabytes(bundlePath).toFixed(2)} MB, no dev or test code`
  );

  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    bytecodePath
      ? `${platform}: Hermes bytecode ${measureMegabytes(bytecodePath).toFixed(2)} MB`
      : `${platform}: bytecode NOT compiled; hermesc has no ${process.platform}-${process.arch} build`
  );
}
