import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import {
  importZones,
  parseZones,
} from '../../src/services/parking/importZones.js';
import { it } from '../support/fixtures.js';
import type { TestServer } from '../support/testServer.js';
import {
  createCollection,
  createFeature,
  createPolygon,
  createSquare,
} from './zoneFixtures.js';

function parseFeatures(...features: object[]) {
  return parseZones(createCollection(features));
}

function serializeFeatures(...features: object[]) {
  return JSON.stringify(createCollection(features));
}

async function importText(server: TestServer, text: string) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'drumo-zones-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'zones.geojson');
  await writeFile(filePath, text);
  return importZones(server.database, filePath);
}

async function listZoneCodes(server: TestServer) {
  await server.context.parkingZoneStore.refreshValue();
  const response = await server.guest.get('/parking/zones');
  return response.json().items.map((zone: { code: string }) => zone.code);
}

it('replaces the earlier zones', async ({ server }) => {
  await importText(server, serializeFeatures(createFeature({ code: 'A1' })));

  await importText(server, serializeFeatures(createFeature({ code: 'b2' })));

  expect(await listZoneCodes(server)).toEqual(['B2']);
});

it('keeps the earlier zones when one feature is invalid', async ({
  server,
}) => {
  await importText(server, serializeFeatures(createFeature({ code: 'A1' })));
  const text = serializeFeatures(
    createFeature({ code: 'B1' }),
    createFeature({ code: 'B2', maxMinutes: 0 })
  );

  await expect(importText(server, text)).rejects.toThrow(
    'features[1] (code B2) properties.maxMinutes is 0'
  );
  expect(await listZoneCodes(server)).toEqual(['A1']);
});

it('reads a file with a byte order mark', async ({ server }) => {
  expect(
    await importText(server, `\uFEFF${serializeFeatures(createFeature())}`)
  ).toBe(1);
});

it('refuses a file that is not JSON', async ({ server }) => {
  await expect(importText(server, 'code,name')).rejects.toThrow(
    'zones.geojson as UTF-8 JSON'
  );
});

it('reads a number written as text', () => {
  const [zone] = parseFeatures(createFeature({ ratePer15MinMinor: '250' }));

  expect(zone.ratePer15MinMinor).toBe(250);
});

it('drops altitudes', () => {
  const ring = createSquare(25, 45, 1).map(position => [...position, 600]);

  const [zone] = parseFeatures(createFeature({}, createPolygon(ring)));

  expect(zone.polygon.coordinates[0][0][0]).toEqual([25, 45]);
});

it.each([
  [{ name: undefined }, 'properties.name: '],
  [{ ratePer15MinMinor: 1.5 }, 'properties.ratePer15MinMinor is 1.5'],
  [{ ratePer15MinMinor: '2,00' }, 'properties.ratePer15MinMinor is "2,00"'],
  [{ billingMode: 'hourly' }, 'properties.billingMode is "hourly"'],
  [{ activeHours: '' }, 'properties.activeHours is ""'],
  [{ activeHours: 'Mo-Fr 08:00-' }, 'properties.activeHours is "Mo-Fr 08:00-"'],
  [{ activeHours: 'Luni 08:00-20:00' }, '"Luni" is not supported'],
  [{ activeHours: '08:00-sunset' }, '"sunset" is not supported'],
  [{ activeHours: 'Mo 08:00+' }, '"08:00+" is not supported'],
])('refuses the properties %j', (properties, expectedMessage) => {
  expect(() => parseFeatures(createFeature(properties))).toThrow(
    expectedMessage
  );
});

it.each([
  ['no geometry', null, 'geometry: expected a Polygon or a MultiPolygon'],
  [
    'a point',
    { type: 'Point', coordinates: [25, 45] },
    'geometry.type: expected a Polygon or a MultiPolygon',
  ],
  [
    'an open ring',
    createPolygon(createSquare(25, 45, 1).slice(0, 4)),
    'geometry.coordinates[0]: expected a closed ring',
  ],
  [
    'projected coordinates',
    createPolygon(createSquare(546000, 460000, 100)),
    'is 546000: expected a WGS 84 longitude',
  ],
])('refuses %s', (_name, geometry, expectedMessage) => {
  expect(() => parseFeatures(createFeature({}, geometry))).toThrow(
    expectedMessage
  );
});

it('refuses codes that a rider would type alike', () => {
  expect(() =>
    parseFeatures(createFeature({ code: 'A1' }), createFeature({ code: 'a-1' }))
  ).toThrow('features[1] (code a-1) properties.code');
});

it('refuses a collection without features', () => {
  expect(() => parseFeatures()).toThrow('at least one feature');
});
