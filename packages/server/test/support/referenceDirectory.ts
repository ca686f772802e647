import path from 'node:path';

/** Resolves a path inside the directory of real feeds and contracts. */
export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DIRECTORY;
  if (!directory) {
    throw new Error(
      'REFERENCE_DIRECTORY is not set; expected a directory that holds data/ and contracts/'
    );
  }
  return path.resolve(process.env.INIT_CWD ?? '.', directory, relativePath);
}
