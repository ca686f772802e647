import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

/** Returns a digest of a file, or of everything in a directory. */
export async function hashContent(sourcePath: string): Promise<string> {
  const hash = createHash('sha256');
  if ((await stat(sourcePath)).isDirectory()) {
    for (const name of (await readdir(sourcePath)).sort()) {
      hash.update(name).update(await hashContent(path.join(sourcePath, name)));
    }
  } else {
    hash.update(await readFile(sourcePath));
  }
  return hash.digest('hex');
}
