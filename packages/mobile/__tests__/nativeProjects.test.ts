// Checks the native projects' references, which needs neither SDK.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ANDROID_MAIN = 'android/app/src/main';
const APP_GRADLE = 'android/app/build.gradle';
const XCODE_PROJECT = 'ios/Drumo.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Drumo/Info.plist';

function resolvePath(...segments: string[]) {
  return path.resolve(__dirname, '..', ...segments);
}

function listFiles(directory: string, suffix: string) {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(name => name.endsWith(suffix))
    .map(name => path.join(directory, name));
}

/** Returns the first group of each match, and fails if there is none. */
function findMatches(files: string | string[], pattern: RegExp) {
  const matches = [files]
    .flat()
    .flatMap(file => [
      ...readFileSync(resolvePath(file), 'utf8').matchAll(pattern),
    ]);
  if (matches.length === 0) throw new Error(`${pattern} is not in ${files}`);
  return matches.map(match => match[1]);
}

function findMissingPaths(directory: string, paths: string[]) {
  return paths.filter(name => !existsSync(resolvePath(directory, name)));
}

describe('Android', () => {
  it('includes Gradle builds that exist', () => {
    const paths = findMatches(
      'android/settings.gradle',
      /includeBuild\(["'](.+?)["']\)/g
    );

    expect(findMissingPaths('android', paths)).toEqual([]);
  });

  it('names project files that exist', () => {
    const paths = findMatches(APP_GRADLE, /file\("([^$]+?)"\)/g);

    expect(findMissingPaths('android/app', paths)).toEqual([]);
  });

  it('names package files that exist', () => {
    const [directory] = findMatches(APP_GRADLE, /Directory = file\("(.+)"\)/g);
    const paths = findMatches(APP_GRADLE, /"\$nodeModulesDirectory(.+?)"/g).map(
      name => directory + name.replace('%OS-BIN%', 'linux64-bin')
    );

    expect(findMissingPaths('android/app', paths)).toEqual([]);
  });

  it('declares classes that exist', () => {
    const sourceFiles = findMatches(
      `${ANDROID_MAIN}/AndroidManifest.xml`,
      /android:name="\.(\w+)"/g
    ).map(name => `java/ro/drumo/app/${name}.kt`);

    expect(findMissingPaths(ANDROID_MAIN, sourceFiles)).toEqual([]);
  });

  it('refers to resources that exist', () => {
    const xmlFiles = listFiles(ANDROID_MAIN, '.xml');
    const fileResources = [...xmlFiles, ...listFiles(ANDROID_MAIN, '.png')].map(
      file => file.replace(/.*res.([a-z]+).*[/\\](\w+)\.\w+$/, '$1/$2')
    );
    const valueResources = findMatches(xmlFiles, /<(\w+ name="\w+)"/g).map(
      element => element.replace(' name="', '/')
    );
    const [notificationIcon] = findMatches(
      'src/device/native/notifications.ts',
      /smallIcon: '(\w+)'/g
    );
    // AppCompat provides the resources whose names start with `abc_`.
    const references = findMatches(xmlFiles, /[">]@(\w+\/(?!abc_)\w+)/g);

    expect([...fileResources, ...valueResources]).toEqual(
      expect.arrayContaining([...references, `drawable/${notificationIcon}`])
    );
  });
});

describe('iOS', () => {
  it('names project files that exist', () => {
    // `pod install` writes the Target Support Files.
    const paths = findMatches(
      XCODE_PROJECT,
      /path = "?(?!Target Support)([^";]+)"?; sourceTree = "<group>"/g
    );

    expect(findMissingPaths('ios', paths)).toEqual([]);
  });

  it.each(listFiles('ios/Drumo/Images.xcassets', 'set'))(
    'has every image of %s',
    directory => {
      const images = findMatches(
        `${directory}/Contents.json`,
        /"filename" ?: "(.+)"/g
      );

      expect(findMissingPaths(directory, images)).toEqual([]);
    }
  );

  it.each([
    [INFO_PLIST, /<string>(.+\.ttf)</g],
    [XCODE_PROJECT, /(\S+\.ttf) in Resources \*\/,/g],
  ])('lists every font in %s', (file, pattern) => {
    expect(findMatches(file, pattern).sort()).toEqual(
      listFiles('src/assets/fonts', '.ttf').map(font => path.basename(font))
    );
  });

  it.each(['en', 'ro'])('has every permission text in %s', language => {
    const pattern = /(NS\w+UsageDescription)/g;

    expect(
      findMatches(`ios/Drumo/${language}.lproj/InfoPlist.strings`, pattern)
    ).toEqual(findMatches(INFO_PLIST, pattern));
  });
});
