import path from 'node:path';
import { OperatorError } from '../../errors/OperatorError.js';
import type { OsmData } from '../../planner/osm/osmData.js';
import { readOsmPbf } from './readOsmPbf.js';
import { readOsmXml } from './readOsmXml.js';

const FORMATS = [
  { name: 'PBF', extension: '.pbf', readFile: readOsmPbf },
  { name: 'XML', extension: '.osm', readFile: readOsmXml },
];

/** Reads a whole `.osm.pbf` or `.osm` extract. Any failure is an `OperatorError`. */
export async function readOsmFile(filePath: string): Promise<OsmData> {
  const extension = path.extname(filePath).toLowerCase();
  const format = FORMATS.find(candidate => candidate.extension === extension);
  if (!format) {
    throw new OperatorError(
      `${filePath} has extension "${extension}", expected .osm.pbf or .osm`
    );
  }

  const osm = await format.readFile(filePath).catch((cause: Error) => {
    throw new OperatorError(
      `Cannot read ${filePath} as OpenStreetMap ${format.name}: ${cause.message}`,
      { cause }
    );
  });
  if (osm.nodes.size === 0) {
    throw new OperatorError(`${filePath} holds no OpenStreetMap nodes`);
  }
  return osm;
}
