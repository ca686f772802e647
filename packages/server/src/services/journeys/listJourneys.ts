import type {
  Journey,
  JourneyRequest,
} from '../../planner/journeys/Journey.js';
import type { BikeStationStore } from '../bikes/bikeStationStore.js';
import { calculateRideCost, type BikeTariff } from '../bikes/rideCost.js';
import type { ServiceContext } from '../context.js';
import { listProducts } from '../products/products.js';
import type { JourneyPlanner } from './journeyPlanner.js';
import { suggestTicket } from './suggestTicket.js';

interface JourneyContext extends ServiceContext {
  journeyPlanner: JourneyPlanner;
  bikeStationStore: BikeStationStore;
}

/** A journey has at most one bike leg. */
function estimateBikeCost(journey: Journey, tariff: BikeTariff): number | null {
  const ride = journey.legs.find(leg => leg.mode === 'bike');
  if (!ride) return null;
  return calculateRideCost(tariff, ride.end.getTime() - ride.start.getTime());
}

/** Returns the journeys for `request`, each with its fares. */
export async function listJourneys(
  context: JourneyContext,
  request: JourneyRequest
) {
  const journeys = await context.journeyPlanner.findJourneys(request);
  // Only after the search, so that a refused request takes no database connection.
  const products = await listProducts(context.database);
  const tariff = context.bikeStationStore.getTariff();
  return journeys.map(journey => ({
    ...journey,
    suggestedTicket: suggestTicket(journey, products),
    bikeCostMinor: estimateBikeCost(journey, tariff),
  }));
}
