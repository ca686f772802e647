// The simulated operator's GBFS 3.0 feeds.
import { addMilliseconds, MINUTE_MS } from '../../src/helpers/time.js';
import type { Api } from '../../src/routes/Api.js';
import type { StationDefinition } from './fleet.js';
import type { Simulator } from './simulator.js';

const TTL_SECONDS = 5;

const SYSTEM_INFORMATION = {
  system_id: 'drumo-simulator',
  languages: ['ro'],
  name: [{ language: 'ro', text: 'Biciclete simulate' }],
  opening_hours: '24/7',
  feed_contact_email: 'bikes@drumo.example',
  timezone: 'Europe/Bucharest',
};

function describeInformation(station: StationDefinition) {
  return {
    station_id: station.stationId,
    name: [{ language: 'ro', text: station.name }],
    lat: station.lat,
    lon: station.lon,
    capacity: station.capacity,
  };
}

function describeStatus(
  { fleet, clock }: Simulator,
  station: StationDefinition
) {
  const bikeCount = fleet.listBikes(station.stationId).length;
  const dockCount = Math.max(0, station.capacity - bikeCount);
  return {
    station_id: station.stationId,
    num_vehicles_available: bikeCount,
    num_docks_available: station.isOpen ? dockCount : 0,
    is_installed: true,
    is_renting: station.isOpen,
    is_returning: station.isOpen,
    last_reported: addMilliseconds(
      clock.getCurrentTime(),
      -station.reportAgeMinutes * MINUTE_MS
    ),
  };
}

export function registerGbfsRoutes(api: Api, simulator: Simulator): void {
  const { stations } = simulator.fleet;
  const feeds = {
    system_information: () => SYSTEM_INFORMATION,
    station_information: () => ({
      stations: stations.map(describeInformation),
    }),
    station_status: () => ({
      stations: stations.map(station => describeStatus(simulator, station)),
    }),
  };

  const createFile = (data: object) => ({
    last_updated: simulator.clock.getCurrentTime(),
    ttl: TTL_SECONDS,
    version: '3.0',
    data,
  });

  api.get('/gbfs.json', ({ protocol, host }) =>
    createFile({
      feeds: Object.keys(feeds).map(name => ({
        name,
        url: `${protocol}://${host}${api.prefix}/${name}.json`,
      })),
    })
  );
  for (const [name, getData] of Object.entries(feeds)) {
    api.get(`/${name}.json`, () => createFile(getData()));
  }
}
