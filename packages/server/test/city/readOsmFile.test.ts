import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { OperatorError } from '../../src/errors/OperatorError.js';
import { readOsmFile } from '../../src/integrations/osm/readOsmFile.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

async function readContent(fileName: string, content: string | Buffer) {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(filePath, content);
  return readOsmFile(filePath);
}

describe('readOsmFile', () => {
  it('reads the nodes, ways and relations of an XML file', async () => {
    const osm = await readContent(
      'town.osm',
      `<osm>
        <node id="1" lat="45.5" lon="25.5"><tag k="name" v="Piață &amp; parc"/></node>
        <node id="2" lat="45.6" lon="25.6"/>
        <way id="7"><nd ref="1"/><nd ref="2"/><tag k="highway" v="path"/></way>
        <relation id="9"><member type="way" ref="7" role="outer"/></relation>
      </osm>`
    );

    expect(osm).toEqual({
      nodes: new Map([
        [1, { id: 1, lat: 45.5, lon: 25.5, tags: { name: 'Piață & parc' } }],
        [2, { id: 2, lat: 45.6, lon: 25.6, tags: {} }],
      ]),
      ways: new Map([
        [7, { id: 7, nodeIds: [1, 2], tags: { highway: 'path' } }],
      ]),
      relations: [
        { id: 9, members: [{ type: 'way', ref: 7, role: 'outer' }], tags: {} },
      ],
    });
  });

  it('names the line and attribute of a bad coordinate', async () => {
    const reading = readContent(
      'town.osm',
      '<osm>\n<node id="1" lat="north" lon="25"/></osm>'
    );

    await expect(reading).rejects.toThrow(
      /2:\d+: <node> has lat="north", expected a number/
    );
  });

  it.each([
    ['truncated XML', 'town.osm', '<osm><node id="1" lat="45" lon="25"/>'],
    ['XML without nodes', 'town.osm', '<html></html>'],
    ['an empty PBF file', 'town.osm.pbf', ''],
    ['text named as PBF', 'town.osm.pbf', '<html>Not found</html>'],
    ['a corrupt PBF header', 'town.osm.pbf', Buffer.from([0, 0, 0, 2, 10, 0])],
    ['an unknown extension', 'town.json', '{}'],
  ])('refuses %s', async (_description, fileName, content) => {
    await expect(readContent(fileName, content)).rejects.toThrow(OperatorError);
  });

  it('refuses a missing file', async () => {
    const filePath = path.join(await createTemporaryDirectory(), 'town.osm');

    await expect(readOsmFile(filePath)).rejects.toThrow(OperatorError);
  });
});
