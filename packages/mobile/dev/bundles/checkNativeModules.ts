// The steps of a native build that need no SDK: autolinking and codegen.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from './runReactNative';

export type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

/** Returns the number of linked packages. */
export function checkAutolinking(platform: Platform): number {
  const { dependencies } = JSON.parse(
    runReactNative(['config'])
  ) as AutolinkingConfig;

  let linkedCount = 0;
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const isLinked = platforms[platform] !== null;
    const isExpected =
      platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(name);
    if (isLinked !== isExpected) {
      throw new Error(
        `Autolinking of ${name} on ${platform} is ${isLinked}, expected ${isExpected}`
      );
    }
    if (isLinked) linkedCount += 1;
  }
  return linkedCount;
}

export function checkCodegen(platform: Platform, outputDirectory: string) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  if (!existsSync(codegenDirectory)) {
    throw new Error(`Codegen wrote nothing to ${codegenDirectory}`);
  }
}
