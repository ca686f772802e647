import { expect, it } from 'vitest';
import { parseZones } from '../../src/services/parking/importZones.js';
import { createZoneDetector } from '../../src/services/parking/zoneDetector.js';
import {
  createCollection,
  createFeature,
  createPolygon,
  createSquare,
} from './zoneFixtures.js';

const detectZone = createZoneDetector(
  parseZones(
    createCollection([
      createFeature(
        { code: 'OUTER' },
        {
          type: 'MultiPolygon',
          coordinates: [
            [createSquare(25, 45, 0.1), createSquare(25.04, 45.04, 0.02)],
            [createSquare(25.2, 45, 0.1)],
          ],
        }
      ),
      createFeature(
        { code: 'NESTED' },
        createPolygon(createSquare(25.07, 45.07, 0.02))
      ),
    ])
  )
);

it.each([
  ['inside a zone', 25.02, 45.02, 10, 'OUTER', null],
  ['inside its second polygon', 25.25, 45.05, 10, 'OUTER', null],
  ['inside its hole', 25.05, 45.05, 10, undefined, null],
  ['outside every zone', 25.15, 45.05, 10, undefined, null],
  ['inside two zones', 25.08, 45.08, 10, 'NESTED', null],
  ['11 m inside the boundary', 25.02, 45.0001, 5, 'OUTER', 'near_boundary'],
  ['11 m outside the boundary', 25.02, 44.9999, 5, 'OUTER', 'near_boundary'],
  ['11 m from a nested zone', 25.08, 45.0699, 5, 'OUTER', 'near_boundary'],
  ['33 m inside, accurate to 5 m', 25.02, 45.0003, 5, 'OUTER', null],
  [
    '33 m inside, accurate to 40 m',
    25.02,
    45.0003,
    40,
    'OUTER',
    'near_boundary',
  ],
  ['with poor accuracy', 25.02, 45.02, 200, 'OUTER', 'poor_accuracy'],
])('detects a position %s', (_name, lon, lat, accuracyMetres, ...expected) => {
  const { zone, warning } = detectZone({ lat, lon, accuracyMetres });

  expect([zone?.code, warning]).toEqual(expected);
});
