import type { BikeSimulator } from '../../support/bikeSimulator.js';
import { INSPECTION_API_KEY } from '../../support/environment.js';
import type { TestServer } from '../../support/testServer.js';
import type { RouteRecorder } from '../routeRecorder.js';

export const INSPECTOR_HEADERS = { 'x-api-key': INSPECTION_API_KEY };

export interface Scenario extends RouteRecorder {
  server: TestServer;
  operator: BikeSimulator;
}

export interface Resource {
  id: string;
}

export interface List<Item> {
  items: [Item];
}
