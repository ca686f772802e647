import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateTown, TOWN_NAME } from './generateTown.js';
import { renderGtfs } from './renderGtfs.js';
import { renderOsmXml } from './renderOsmXml.js';
import { renderParkingZones } from './renderParkingZones.js';

/** Writes the town's files into `directory`, which processes may share. */
export async function writeSampleTown(directory: string) {
  // A rename is atomic, so another process never reads half a file.
  async function replaceFile(filePath: string, content: string) {
    const temporaryPath = path.join(directory, randomUUID());
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  }

  const town = generateTown();
  const gtfsPath = path.join(directory, 'gtfs');
  const osmPath = path.join(directory, 'streets.osm');
  const parkingZonesPath = path.join(directory, 'parking-zones.geojson');

  await mkdir(gtfsPath, { recursive: true });
  for (const [fileName, content] of Object.entries(renderGtfs(town))) {
    await replaceFile(path.join(gtfsPath, fileName), content);
  }
  await replaceFile(osmPath, renderOsmXml(town));
  await replaceFile(parkingZonesPath, renderParkingZones());
  return { name: TOWN_NAME, gtfsPath, osmPath, parkingZonesPath };
}
