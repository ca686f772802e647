import { createStation } from '../../../../test/bikeFixtures';
import { clusterStations } from '../map/clusterStations';

const REGION = { south: 45.63, west: 25.58, north: 45.66, east: 25.6 };

// 200 m apart, north to south.
const NEIGHBOURS = [
  createStation({ stationId: 'a', lat: 45.643 }),
  createStation({ stationId: 'b', lat: 45.6448 }),
];

/** 2,000 stations on a grid of 50 by 40, about 400 m apart. */
const GRID = Array.from({ length: 2000 }, (_, index) =>
  createStation({
    stationId: String(index),
    lat: 45.55 + (index % 50) * 0.004,
    lon: 25.5 + Math.floor(index / 50) * 0.005,
  })
);

describe('clusterStations', () => {
  it('keeps neighbours apart when zoomed in', () => {
    expect(clusterStations(NEIGHBOURS, { ...REGION, zoom: 16 })).toHaveLength(
      2
    );
  });

  it('merges neighbours when zoomed out', () => {
    expect(clusterStations(NEIGHBOURS, { ...REGION, zoom: 13 })).toEqual([
      { anchor: NEIGHBOURS[0], stations: NEIGHBOURS },
    ]);
  });

  it('returns only the stations in view', () => {
    const region = {
      south: 45.549,
      west: 25.499,
      north: 45.555,
      east: 25.501,
      zoom: 17,
    };

    const clusters = clusterStations(GRID, region);

    expect(clusters.map(cluster => cluster.anchor.stationId)).toEqual([
      '0',
      '1',
    ]);
  });

  it('shows 2,000 stations in view as fewer than 40 pins', () => {
    const region = {
      south: 45.5,
      west: 25.45,
      north: 45.8,
      east: 25.75,
      zoom: 11,
    };

    expect(clusterStations(GRID, region).length).toBeLessThan(40);
  });
});
