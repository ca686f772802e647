import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a command of the React Native CLI and returns its standard output. */
export function runReactNative(commandArguments: string[]): string {
  const packageDirectory = path.dirname(
    require.resolve('react-native/package.json')
  );
  return execFileSync(
    process.execPath,
    [path.join(packageDirectory, 'cli.js'), ...commandArguments],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }
  );
}
