import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hashContent } from '../hashContent.js';
import { generateTown, TOWN_NAME } from './generateTown.js';
import { renderGtfs } from './renderGtfs.js';
import { renderOsmXml } from './renderOsmXml.js';
import { renderParkingZones } from './renderParkingZones.js';

/** Changes with the generator's source, and when an output is edited or removed. */
async function calculateFingerprint(outputPaths: string[]): Promise<string> {
  const sourcePaths = [import.meta.dirname, ...outputPaths].filter(existsSync);
  return (await Promise.all(sourcePaths.map(hashContent))).join();
}

/** Writes the town's files unless they are current. Processes may share `directory`. */
export async function writeSampleTown(directory: string) {
  const fingerprintPath = path.join(directory, 'fingerprint');
  const paths = {
    gtfsPath: path.join(directory, 'gtfs'),
    osmPath: path.join(directory, 'streets.osm'),
    parkingZonesPath: path.join(directory, 'parking-zones.geojson'),
  };
  const getFingerprint = () => calculateFingerprint(Object.values(paths));

  // A rename is atomic, so another process never reads half a file.
  async function replaceFile(filePath: string, content: string) {
    const temporaryPath = path.join(directory, randomUUID());
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  }

  const isCurrent =
    existsSync(fingerprintPath) &&
    (await readFile(fingerprintPath, 'utf8')) === (await getFingerprint());
  if (!isCurrent) {
    const town = generateTown();
    await mkdir(paths.gtfsPath, { recursive: true });
    for (const [fileName, content] of Object.entries(renderGtfs(town))) {
      await replaceFile(path.join(paths.gtfsPath, fileName), content);
    }
    await replaceFile(paths.osmPath, renderOsmXml(town));
    await replaceFile(paths.parkingZonesPath, renderParkingZones());
    await replaceFile(fingerprintPath, await getFingerprint());
  }
  return { name: TOWN_NAME, ...paths };
}
