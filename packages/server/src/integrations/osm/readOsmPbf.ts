import { readFile } from 'node:fs/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import {
  createOsmData,
  type OsmData,
  type OsmRelation,
  type OsmTags,
} from '../../planner/osm/osmData.js';

/** What the parser emits. The file header is the entity without a `type`. */
type PbfEntity = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmRelation['members'] }
  | { type: undefined }
);

const NO_TAGS: OsmTags = {};

function addEntity(osm: OsmData, entity: PbfEntity) {
  const { id, tags = NO_TAGS } = entity;
  if (entity.type === 'node') {
    osm.nodes.set(id, { id, lat: entity.lat, lon: entity.lon, tags });
  } else if (entity.type === 'way') {
    osm.ways.set(id, { id, nodeIds: entity.refs, tags });
  } else if (entity.type === 'relation') {
    osm.relations.push({ id, members: entity.members, tags });
  }
}

export async function readOsmPbf(filePath: string): Promise<OsmData> {
  // The parser throws on corrupt input instead of emitting an error. A direct
  // write raises that here; behind `pipe` it would be an uncaught exception.
  const parser = new OSMTransform().end(await readFile(filePath));

  const osm = createOsmData();
  for await (const entities of parser as AsyncIterable<PbfEntity[]>) {
    for (const entity of entities) addEntity(osm, entity);
  }
  return osm;
}
