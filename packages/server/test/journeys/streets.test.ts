import { describe, expect, it } from 'vitest';
import { calculateLengthMetres } from '../../src/planner/geometry/polyline.js';
import type { OsmData, OsmTags } from '../../src/planner/osm/osmData.js';
import { buildStreetGraph } from '../../src/planner/streets/buildStreetGraph.js';
import type { StreetMode } from '../../src/planner/streets/StreetGraph.js';
import { StreetRouter } from '../../src/planner/streets/StreetRouter.js';
import {
  createTestOsm,
  createWay,
  getGridPosition,
  type GridPoint,
} from '../support/testStreets.js';

const DETOUR = createWay('0,0 0,300 400,300 400,0', { name: 'Ocolului' });

function tracePath(
  osm: OsmData,
  mode: StreetMode,
  from: GridPoint,
  to: GridPoint
) {
  const router = new StreetRouter(buildStreetGraph(osm));
  const snapPoint = (point: GridPoint) =>
    router.snapPoint(getGridPosition(point), 100);
  const path = router.tracePath(mode, snapPoint(from), snapPoint(to));
  return { ...path, metres: Math.round(calculateLengthMetres(path.points)) };
}

/** A block whose 400 m south side has `tags`; the way round is 1,000 m. */
function createBlock(tags: OsmTags = {}): OsmData {
  return createTestOsm([createWay('0,0 200,0 400,0', tags), DETOUR]);
}

describe('access tags', () => {
  it.each<[StreetMode, OsmTags]>([
    ['walk', { highway: 'footway' }],
    ['walk', { highway: 'steps' }],
    ['walk', { access: 'private', foot: 'yes' }],
    ['walk', { vehicle: 'no' }],
    ['bike', { highway: 'cycleway' }],
    ['bike', { highway: 'pedestrian', bicycle: 'yes' }],
    ['bike', { access: 'no', bicycle: 'designated' }],
  ])('lets %s use %o', (mode, tags) => {
    expect(tracePath(createBlock(tags), mode, [0, 0], [400, 0]).metres).toBe(
      400
    );
  });

  it.each<[StreetMode, OsmTags]>([
    ['walk', { highway: 'motorway' }],
    ['walk', { highway: 'construction' }],
    ['walk', { highway: 'trunk', motorroad: 'yes' }],
    ['walk', { access: 'private' }],
    ['walk', { foot: 'no' }],
    ['bike', { highway: 'steps' }],
    ['bike', { highway: 'footway' }],
    ['bike', { bicycle: 'dismount' }],
    ['bike', { vehicle: 'no' }],
  ])('keeps %s off %o', (mode, tags) => {
    expect(tracePath(createBlock(tags), mode, [0, 0], [400, 0]).metres).toBe(
      1000
    );
  });

  it('prefers a slightly longer street to steps', () => {
    const osm = createTestOsm([
      createWay('0,0 400,0', { highway: 'steps' }),
      createWay('0,0 0,50 400,50 400,0'),
    ]);

    expect(tracePath(osm, 'walk', [0, 0], [400, 0]).metres).toBe(500);
  });
});

describe('travel against the direction of a way', () => {
  it.each<[StreetMode, OsmTags, number]>([
    ['walk', { oneway: 'yes' }, 400],
    ['bike', { oneway: 'yes' }, 1000],
    ['bike', { junction: 'roundabout' }, 1000],
    ['bike', { 'oneway:bicycle': 'yes' }, 1000],
    ['bike', { oneway: '-1' }, 400],
    ['bike', { oneway: 'yes', 'oneway:bicycle': 'no' }, 400],
    ['bike', { oneway: 'yes', cycleway: 'opposite_lane' }, 400],
    ['bike', { oneway: 'yes', 'cycleway:left:oneway': '-1' }, 400],
  ])('by %s on %o takes %i m', (mode, tags, expectedMetres) => {
    expect(tracePath(createBlock(tags), mode, [400, 0], [0, 0]).metres).toBe(
      expectedMetres
    );
  });

  it('cycles round the block to a point behind on the same one-way edge', () => {
    const osm = createBlock({ oneway: 'yes' });

    expect(tracePath(osm, 'bike', [300, 0], [100, 0]).metres).toBe(1200);
  });
});

describe('snapping', () => {
  it('joins an edge between its nodes', () => {
    expect(tracePath(createBlock(), 'walk', [300, -20], [50, 10]).metres).toBe(
      280
    );
  });

  it('ignores an island that is nearer than the network', () => {
    const osm = createTestOsm([
      createWay('0,0 400,0'),
      createWay('400,0 400,300'),
      createWay('90,40 110,40'),
    ]);

    expect(tracePath(osm, 'walk', [100, 40], [400, 0]).metres).toBe(340);
  });

  it('ignores a one-way dead end that a bike could not leave', () => {
    const osm = createTestOsm([
      createWay('0,0 100,0 400,0'),
      createWay('100,0 100,60', { oneway: 'yes' }),
    ]);

    expect(tracePath(osm, 'bike', [110, 50], [400, 0]).metres).toBe(340);
  });

  it('estimates a straight line to a point beyond the streets', () => {
    expect(tracePath(createBlock(), 'walk', [0, 0], [900, 0])).toMatchObject({
      isEstimated: true,
      steps: [],
      metres: 900,
    });
  });

  it('does not bridge a node that the extract lacks', () => {
    const osm = createBlock();
    osm.nodes.delete(2);

    expect(tracePath(osm, 'walk', [0, 0], [400, 0]).metres).toBe(1000);
  });
});

describe('steps', () => {
  it('gives one instruction per street', () => {
    const osm = createTestOsm([
      createWay('0,0 100,0', { name: 'Lungă' }),
      createWay('100,0 200,0', { name: 'Lungă' }),
      createWay('200,0 200,150', { name: 'Morii' }),
      createWay('200,150 220,150', { highway: 'steps' }),
    ]);

    expect(
      tracePath(osm, 'walk', [0, 0], [220, 150]).steps.map(Object.values)
    ).toEqual([
      ['depart', 'east', 'Lungă', 'street', 200],
      ['left', 'north', 'Morii', 'street', 150],
      ['right', 'east', null, 'steps', 20],
    ]);
  });

  it('does not interrupt a street for a crossing', () => {
    const osm = createTestOsm([
      createWay('0,0 100,0', { name: 'Lungă' }),
      createWay('100,0 115,0', { highway: 'footway', footway: 'crossing' }),
      createWay('115,0 300,0', { name: 'Lungă' }),
    ]);

    expect(tracePath(osm, 'walk', [0, 0], [300, 0]).steps).toMatchObject([
      { streetName: 'Lungă', distanceMetres: 300 },
    ]);
  });

  it('names a sidewalk after the street beside it', () => {
    const osm = createTestOsm([
      createWay('0,0 300,0', { name: 'Lungă' }),
      createWay('0,0 0,10', { highway: 'footway' }),
      createWay('0,10 300,10', { highway: 'footway' }),
    ]);

    expect(tracePath(osm, 'walk', [20, 10], [280, 10]).steps).toMatchObject([
      { streetName: 'Lungă', wayKind: 'path' },
    ]);
  });
});
