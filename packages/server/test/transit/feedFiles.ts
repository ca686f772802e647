// Writes small GTFS feeds into a temporary directory that lasts for one test.
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

/** Lines, raw bytes, or null to leave the file out. */
export type FeedFiles = Record<string, string[] | Buffer | null>;

export const STOP_TIMES_HEADER =
  'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

/** One weekday trip from A through B to C. B lies a quarter of the way along. */
export const BASE_FEED = {
  'agency.txt': [
    'agency_name,agency_timezone',
    'Test Transit,Europe/Bucharest',
  ],
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon',
    'A,Livada Poștei,45.60,25.6',
    'B,Primărie,45.61,25.6',
    'C,Gară,45.64,25.6',
  ],
  'routes.txt': ['route_id,route_short_name,route_type', 'R,4,3'],
  'calendar.txt': [CALENDAR_HEADER, 'S,1,1,1,1,1,0,0,20270101,20271231'],
  'trips.txt': ['route_id,service_id,trip_id', 'R,S,T'],
  'stop_times.txt': [
    STOP_TIMES_HEADER,
    'T,09:10:00,09:10:00,A,1',
    'T,09:14:00,09:15:00,B,2',
    'T,09:30:00,09:30:00,C,3',
  ],
};

function listFiles(overrides: FeedFiles) {
  const files: FeedFiles = { ...BASE_FEED, ...overrides };
  return Object.entries(files).flatMap(([name, content]) => {
    if (content === null) return [];
    const bytes = Array.isArray(content)
      ? Buffer.from(content.join('\n'))
      : content;
    return { name, bytes };
  });
}

/** Returns a directory that holds BASE_FEED with `overrides` in `subdirectory`. */
export async function writeFeedDirectory(
  overrides: FeedFiles = {},
  subdirectory = '.'
) {
  const directory = await createTemporaryDirectory();
  await mkdir(path.join(directory, subdirectory), { recursive: true });
  for (const { name, bytes } of listFiles(overrides)) {
    await writeFile(path.join(directory, subdirectory, name), bytes);
  }
  return directory;
}

/** Returns a zip archive with one copy of BASE_FEED in each of `subdirectories`. */
export async function writeFeedArchive(subdirectories = ['.']) {
  const archivePath = path.join(await createTemporaryDirectory(), 'gtfs.zip');
  const archive = new yazl.ZipFile();
  for (const subdirectory of subdirectories) {
    for (const { name, bytes } of listFiles({})) {
      archive.addBuffer(bytes, path.posix.join(subdirectory, name));
    }
  }
  archive.end();
  await pipeline(archive.outputStream, createWriteStream(archivePath));
  return archivePath;
}
