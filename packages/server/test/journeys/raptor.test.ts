import { describe, expect, it } from 'vitest';
import { createBruteForceSearch } from '../support/bruteForceRouter.js';
import {
  createRaptorSearch,
  listEarliestArrivals,
} from '../support/raptorSearch.js';
import { generateNetwork } from './randomNetwork.js';

const NETWORK_COUNT = 40;
const DAY_SECONDS = 86_400;

const cases = Array.from({ length: NETWORK_COUNT }, (_value, seed) => {
  const { problem, queries } = generateNetwork(seed);
  const searchRaptor = createRaptorSearch(problem);
  const searchBruteForce = createBruteForceSearch(problem);
  return queries.map((query, index) => ({
    label: `seed ${seed}, query ${index}`,
    query,
    searchRaptor,
    searchBruteForce,
  }));
}).flat();

describe('RAPTOR on seeded random networks', () => {
  it('is tested on paths of every length', () => {
    const paths = cases.flatMap(item => item.searchRaptor(item.query));

    expect(new Set(paths.map(path => path.rideCount))).toEqual(
      new Set([1, 2, 3, 4, 5])
    );
  });

  it('arrives when brute force does, for each number of rides', () => {
    for (const { label, query, searchRaptor, searchBruteForce } of cases) {
      const arrivals = listEarliestArrivals(searchRaptor(query));

      expect(arrivals, label).toEqual(searchBruteForce(query));
    }
  });

  it('answers for every departure of a range in one search', () => {
    for (const { label, query, searchRaptor, searchBruteForce } of cases) {
      const paths = searchRaptor({ ...query, windowSeconds: 3600 });

      for (let time = query.time; time <= query.time + 3600; time += 600) {
        const laterPaths = paths.filter(path => path.departure >= time);
        const expected = searchBruteForce({ ...query, time }).map(arrival =>
          arrival < query.time + DAY_SECONDS ? arrival : Infinity
        );
        expect(listEarliestArrivals(laterPaths), label).toEqual(expected);
      }
    }
  });

  it('finds with arrive-by the last departure from which depart-at is in time', () => {
    for (const { label, query, searchRaptor, searchBruteForce } of cases) {
      const getArrival = (time: number) =>
        Math.min(...searchBruteForce({ ...query, time }));
      const deadline = getArrival(query.time);
      if (deadline === Infinity) continue;

      const paths = searchRaptor(
        { ...query, time: deadline },
        { arriveBy: true }
      );

      const departure = Math.max(...paths.map(path => path.departure));
      expect(getArrival(departure), label).toBe(deadline);
      expect(getArrival(departure + 1), label).toBeGreaterThan(deadline);
    }
  });
});
