import { createReadStream } from 'node:fs';
import { SaxesParser, type SaxesTagPlain } from 'saxes';
import {
  createOsmData,
  type OsmData,
  type OsmRelation,
} from '../../planner/osm/osmData.js';

/** Returns a parser that adds each element that it reads to `osm`. */
function createOsmParser(osm: OsmData) {
  const parser = new SaxesParser();
  // The children of the node, way or relation that was opened last.
  let tags: Record<string, string> = {};
  let nodeIds: number[] = [];
  let members: OsmRelation['members'] = [];

  function readNumber({ name, attributes }: SaxesTagPlain, key: string) {
    const text = attributes[key] ?? '';
    if (text.trim() === '' || !Number.isFinite(Number(text))) {
      parser.fail(`<${name}> has ${key}="${text}", expected a number`);
    }
    return Number(text);
  }

  function addEntity(element: SaxesTagPlain) {
    const id = readNumber(element, 'id');
    tags = {};
    nodeIds = [];
    members = [];
    if (element.name === 'node') {
      const lat = readNumber(element, 'lat');
      osm.nodes.set(id, { id, lat, lon: readNumber(element, 'lon'), tags });
    } else if (element.name === 'way') {
      osm.ways.set(id, { id, nodeIds, tags });
    } else {
      osm.relations.push({ id, members, tags });
    }
  }

  parser.on('opentag', element => {
    const { k = '', v = '', type = '', role = '' } = element.attributes;
    switch (element.name) {
      case 'node':
      case 'way':
      case 'relation':
        addEntity(element);
        break;
      case 'tag':
        tags[k] = v;
        break;
      case 'nd':
        nodeIds.push(readNumber(element, 'ref'));
        break;
      case 'member':
        members.push({ type, ref: readNumber(element, 'ref'), role });
        break;
    }
  });
  return parser;
}

export async function readOsmXml(filePath: string): Promise<OsmData> {
  const osm = createOsmData();
  const parser = createOsmParser(osm);
  for await (const chunk of createReadStream(filePath, 'utf8')) {
    parser.write(chunk as string);
  }
  parser.close();
  return osm;
}
