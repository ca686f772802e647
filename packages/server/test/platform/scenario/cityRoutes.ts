import type { List, Resource, Scenario } from './Scenario.js';

const TOWN_CENTRE = { lat: '45.86', lon: '24.96' };

export async function callCityRoutes({ callRoute }: Scenario) {
  for (const path of [
    '/health/live',
    '/health/ready',
    '/city',
    '/products',
    '/vat-rates',
    '/inspection/keys',
    '/bikes/stations',
    '/parking/zones',
  ]) {
    await callRoute(`GET ${path}`);
  }
  const { items } = await callRoute<List<Resource>>('GET /stops', {
    query: TOWN_CENTRE,
  });
  const stop = { stopId: items[0].id };
  await callRoute('GET /departures', { query: stop });
  await callRoute('POST /favourite-stops', { body: stop });
  await callRoute('GET /favourite-stops');
  await callRoute('DELETE /favourite-stops', { query: stop });
  await callRoute('GET /geocoding/search', {
    query: { ...TOWN_CENTRE, query: 'gara' },
  });
  await callRoute('GET /geocoding/reverse', { query: TOWN_CENTRE });
  await callRoute('GET /parking/zone-detection', { query: TOWN_CENTRE });
  await callRoute('GET /parking/zones/{code}', { params: { code: 'B1' } });
  await callRoute('GET /journeys', {
    query: {
      fromLat: TOWN_CENTRE.lat,
      fromLon: TOWN_CENTRE.lon,
      toLat: '45.87',
      toLon: '24.97',
    },
  });
}
