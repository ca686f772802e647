import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { readOsmFile } from '../../src/integrations/osm/readOsmFile.js';
import { calculateLengthMetres } from '../../src/planner/geometry/polyline.js';
import type {
  Journey,
  JourneyLeg,
  JourneyRequest,
} from '../../src/planner/journeys/Journey.js';
import { createJourneySearch } from '../../src/planner/journeys/JourneySearch.js';
import { planJourneys } from '../../src/planner/journeys/planJourneys.js';
import { createRoutingCity } from '../../src/planner/journeys/RoutingCity.js';
import {
  listWalkLinks,
  removePenalties,
} from '../../src/planner/journeys/streetLinks.js';
import { buildStreetGraph } from '../../src/planner/streets/buildStreetGraph.js';
import { EMPTY_SNAPSHOT } from '../../src/planner/timetable/RealtimeSnapshot.js';
import { parseServiceDay } from '../../src/planner/timetable/serviceDays.js';
import {
  generateRequests,
  generateStations,
  readBrasovTimetable,
} from '../support/brasovJourneys.js';
import { createBruteForceSearch } from '../support/bruteForceRouter.js';
import {
  createRaptorSearch,
  listEarliestArrivals,
} from '../support/raptorSearch.js';
import { getReferencePath } from '../support/referenceDirectory.js';

const timetable = await readBrasovTimetable();
const osm = await readOsmFile(getReferencePath('data/brasov/streets.osm.pbf'));
const city = createRoutingCity(timetable, buildStreetGraph(osm));
city.bikes.setStations(generateStations(timetable));
const requests = generateRequests(timetable, 1000);

function findJourneys(request: JourneyRequest): Journey[] {
  const result = planJourneys(city, request);
  if ('refusal' in result) throw new Error(result.refusal.detail);
  return result.journeys;
}

describe('RAPTOR on 1,000 door-to-door queries in Brașov', () => {
  const problem = {
    timetable,
    transfers: city.footpaths.flat(),
    snapshot: EMPTY_SNAPSHOT,
    serviceDay: parseServiceDay('2027-01-11'),
  };
  const searchRaptor = createRaptorSearch(problem);
  const queries = requests.map(request => {
    const { origin, destination, time } = createJourneySearch(city, request);
    return {
      accessLinks: removePenalties(listWalkLinks(city, origin, 900)),
      egressLinks: removePenalties(listWalkLinks(city, destination, 900)),
      time,
      windowSeconds: 0,
    };
  });

  it('arrives when brute force does, for each number of rides', () => {
    const arrivals = queries.map(query =>
      listEarliestArrivals(searchRaptor(query))
    );

    expect(arrivals).toEqual(queries.map(createBruteForceSearch(problem)));
  });

  it('finds with arrive-by the last departure from which depart-at is in time', () => {
    const connectedQueries = queries.filter(
      query => searchRaptor(query).length > 0
    );
    expect(connectedQueries.length).toBeGreaterThan(900);

    for (const query of connectedQueries) {
      const getArrival = (time: number) =>
        Math.min(...listEarliestArrivals(searchRaptor({ ...query, time })));
      const time = getArrival(query.time);
      const paths = searchRaptor({ ...query, time }, { arriveBy: true });
      const departure = Math.max(...paths.map(path => path.departure));

      expect(getArrival(departure)).toBe(time);
      expect(getArrival(departure + 1)).toBeGreaterThan(time);
    }
  });
});

describe('journeys in Brașov', () => {
  const results = requests.map(request => ({
    request,
    journeys: findJourneys(request),
  }));
  const allJourneys = results.flatMap(result => result.journeys);

  function describeVehicles({ legs }: Journey): string {
    return ['bus', 'bike']
      .filter(mode => legs.some(leg => leg.mode === mode))
      .join();
  }

  function isNoWorse(journey: Journey, other: Journey): boolean {
    return (
      describeVehicles(journey) === describeVehicles(other) &&
      journey.departure >= other.departure &&
      journey.arrival <= other.arrival &&
      journey.transferCount <= other.transferCount &&
      journey.walkingMetres <= other.walkingMetres
    );
  }

  function measureGeometry(leg: JourneyLeg): number {
    return calculateLengthMetres(
      polyline.decode(leg.geometry).map(([lat, lon]) => ({ lat, lon }))
    );
  }

  it('uses every combination of vehicles', () => {
    expect(new Set(allJourneys.map(describeVehicles))).toEqual(
      new Set(['', 'bus', 'bike', 'bus,bike'])
    );
  });

  it('keeps to the requested time', () => {
    const mistimed = results.flatMap(
      ({ request: { time, arriveBy }, journeys }) =>
        journeys.filter(journey =>
          arriveBy ? journey.arrival > time : journey.departure < time
        )
    );

    expect(mistimed).toEqual([]);
  });

  it('lists no journey that another with the same modes beats', () => {
    const dominated = results.flatMap(({ journeys }) =>
      journeys.filter(journey =>
        journeys.some(
          other => isNoWorse(other, journey) && !isNoWorse(journey, other)
        )
      )
    );

    expect(dominated).toEqual([]);
  });

  it('starts each leg where and after the previous one ends', () => {
    for (const { legs } of allJourneys) {
      legs.slice(1).forEach((leg, index) => {
        expect(leg.from).toEqual(legs[index].to);
        expect(leg.start >= legs[index].end).toBe(true);
      });
    }
  });

  it('draws each leg as long as it says', () => {
    const misdrawn = allJourneys
      .flatMap(journey => journey.legs)
      .filter(leg => leg.mode === 'bus' || !leg.isEstimated)
      .filter(
        leg =>
          Math.abs(measureGeometry(leg) - leg.distanceMetres) >
          5 + leg.distanceMetres * 0.01
      );

    expect(misdrawn).toEqual([]);
  });

  it('takes line 4 from the old town to the railway station', () => {
    const [journey] = findJourneys({
      from: { lat: 45.6422, lon: 25.5893 },
      to: { lat: 45.6612, lon: 25.6135 },
      time: new Date('2027-01-11T09:41+02:00'),
      arriveBy: false,
      modes: ['bus', 'bike', 'walk'],
    });

    expect(journey.legs).toMatchObject([
      { mode: 'walk', toName: 'Livada Poștei' },
      { line: { name: '4' }, start: new Date('2027-01-11T09:54+02:00') },
      { mode: 'walk', fromName: 'Terminal Gară' },
    ]);
  });
});
