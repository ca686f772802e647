import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { createWay, getGridPosition } from '../support/testStreets.js';
import { createStop, createTrip, findJourneys } from './testCity.js';

function createShapedTrip(calls: string, pointList: string) {
  const shape = createWay(pointList).points.map(getGridPosition);
  return { ...createTrip('1', calls), shape };
}

describe('bus legs', () => {
  it('lists the stops on the way', () => {
    const [{ legs }] = findJourneys({});

    expect(legs).toMatchObject([
      {
        fromName: 'A',
        toName: 'C',
        intermediateStops: [
          { stopId: 'B', time: new Date('2027-01-11T07:20:00Z') },
        ],
      },
    ]);
  });

  it('reports a live delay', () => {
    const [{ legs }] = findJourneys({
      updates: [{ tripIndex: 0, delaySeconds: 180 }],
    });

    expect(legs).toMatchObject([{ realtime: true, delaySec: 180 }]);
  });

  it("keeps the journey's id when the bus is delayed", () => {
    const [scheduled] = findJourneys({});
    const [delayed] = findJourneys({
      updates: [{ tripIndex: 0, delaySeconds: 180 }],
    });

    expect(delayed.id).toBe(scheduled.id);
  });

  it('joins the stops of a trip without a shape', () => {
    const [{ legs }] = findJourneys({});

    expect(polyline.decode(legs[0].geometry)).toEqual([
      [45.65, 25.6],
      [45.65, 25.6386],
      [45.65, 25.67719],
    ]);
  });

  it('follows the shape between boarding and alighting only', () => {
    const trips = [
      createShapedTrip(
        'A 09:10, B 09:20, C 09:30',
        '0,0 0,400 3000,400 3000,0 6000,0'
      ),
    ];

    const [{ legs }] = findJourneys({ trips }, { to: [3000, 0] });

    expect(legs[0].distanceMetres).toBe(3800);
  });

  it('follows the return pass of a shape that passes a stop twice', () => {
    const trips = [
      createShapedTrip(
        'A 09:00, C 09:10, B 09:20',
        '0,0 6000,0 6000,500 3000,500 3000,10'
      ),
    ];

    const [{ legs }] = findJourneys(
      { trips },
      { from: [6000, 0], to: [3000, 0] }
    );

    expect(legs[0].distanceMetres).toBe(4000);
  });

  it('ignores a shape that is far from the stops', () => {
    const trips = [createShapedTrip('A 09:10, C 09:30', '0,900 6000,900')];

    const [{ legs }] = findJourneys({ trips });

    expect(legs[0].distanceMetres).toBe(6000);
  });

  it('includes a fare zone that the bus only passes through', () => {
    const stops = [
      createStop('A', [0, 0], 'Brasov'),
      createStop('B', [3000, 0], 'Ghimbav'),
      createStop('C', [6000, 0], 'Brasov'),
    ];

    expect(findJourneys({ stops })[0].fareZones).toEqual(['Brasov', 'Ghimbav']);
  });
});

describe('walking legs', () => {
  const ways = [createWay('-130,260 0,260 0,0', { name: 'Morii' })];

  it('follows the streets to a stop', () => {
    const [{ legs }] = findJourneys({ ways }, { from: [-130, 260] });

    expect(legs[0]).toMatchObject({
      fromName: null,
      toName: 'A',
      distanceMetres: 390,
      isEstimated: false,
      steps: [{ streetName: 'Morii' }],
    });
  });

  it('is estimated from a stop beyond the streets', () => {
    const [{ legs }] = findJourneys({ ways }, { to: [6000, 200] });

    expect(legs[1]).toMatchObject({
      distanceMetres: 260,
      isEstimated: true,
      steps: [],
    });
  });
});
