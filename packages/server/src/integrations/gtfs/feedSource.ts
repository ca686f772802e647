// Finds a feed's files in a zip archive or a directory, at any depth.
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { OperatorError } from '../../errors/OperatorError.js';

/** Every feed has this file, so its directory is the feed's root. */
const ROOT_FILE_NAME = 'stop_times.txt';

export interface FeedFile {
  relativePath: string;
  byteCount: number;
  openStream(): Promise<Readable>;
}

interface Container {
  files: FeedFile[];
  closeContainer(): void;
}

async function openDirectory(directory: string): Promise<Container> {
  const files: FeedFile[] = [];
  for (const relativePath of await readdir(directory, { recursive: true })) {
    const filePath = path.join(directory, relativePath);
    files.push({
      relativePath,
      byteCount: (await stat(filePath)).size,
      openStream: () => Promise.resolve(createReadStream(filePath)),
    });
  }
  return { files, closeContainer: () => undefined };
}

async function openArchive(archivePath: string): Promise<Container> {
  const archive = await yauzl.openPromise(archivePath, { autoClose: false });
  const files: FeedFile[] = [];
  for await (const entry of archive.eachEntry()) {
    files.push({
      relativePath: entry.fileName,
      byteCount: entry.uncompressedSize,
      openStream: () => archive.openReadStreamPromise(entry),
    });
  }
  return { files, closeContainer: () => archive.close() };
}

async function openContainer(feedPath: string): Promise<Container> {
  try {
    const isDirectory = (await stat(feedPath)).isDirectory();
    return await (isDirectory ? openDirectory : openArchive)(feedPath);
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${feedPath} as a zip archive or a directory: ${(error as Error).message}`
    );
  }
}

function selectFeedFiles(feedPath: string, files: FeedFile[]) {
  const rootDirectories = files
    .filter(file => path.basename(file.relativePath) === ROOT_FILE_NAME)
    .map(file => path.dirname(file.relativePath));
  if (rootDirectories.length !== 1) {
    throw new OperatorError(
      `${feedPath} holds ${rootDirectories.length} files named ${ROOT_FILE_NAME}, expected 1`
    );
  }
  return new Map(
    files
      .filter(file => path.dirname(file.relativePath) === rootDirectories[0])
      .map(file => [path.basename(file.relativePath), file])
  );
}

/** Calls `readFiles` with the feed's files by name, and then closes the feed. */
export async function withFeedFiles<Result>(
  feedPath: string,
  readFiles: (files: Map<string, FeedFile>) => Promise<Result>
): Promise<Result> {
  const container = await openContainer(feedPath);
  try {
    return await readFiles(selectFeedFiles(feedPath, container.files));
  } finally {
    container.closeContainer();
  }
}
