// The simulated operator's bookings and locks. Each booking has one leg with the same id.
import { randomUUID } from 'node:crypto';
import { ConflictError, NotFoundError } from '../../src/errors/ApiError.js';
import type { Clock } from '../../src/integrations/clock.js';
import { BIKE_CALLBACK_API_KEY } from '../../test/support/bikeDependencies.js';
import { createFleet, type Bike, type BikeBehaviour } from './fleet.js';

export interface Leg {
  id: string;
  bike: Bike;
  callbackUrl: string;
  isCommitted: boolean;
  state: 'NOT_STARTED' | 'PREPARING' | 'IN_USE' | 'FINISHED' | 'CANCELLED';
  startStationId: string;
  endStationId?: string;
  startedAt?: Date;
  endedAt?: Date;
}

interface SimulatorSettings {
  behaviour: BikeBehaviour;
  /** While it is down, the feeds and the TOMP API answer 503. */
  availability: 'up' | 'down';
}

/** `scheduleRelease` decides when a bike that confirms late gets `releaseBike`. */
export function createSimulator(
  clock: Clock,
  scheduleRelease?: (bikeId: string) => void
) {
  const fleet = createFleet();
  const legs: Leg[] = [];
  const settings: SimulatorSettings = {
    behaviour: 'confirm',
    availability: 'up',
  };

  const getBehaviour = (bike: Bike) => bike.behaviour ?? settings.behaviour;

  function getLastLeg(bikeId: string): Leg {
    const leg = legs.findLast(item => item.bike.bikeId === bikeId);
    if (leg) return leg;
    throw new NotFoundError('not_found', `Bike ${bikeId} has no booking`);
  }

  /** Swaps `bike` into the station, so that any number works at any station. */
  function bookBike(bike: Bike, stationId: string, callbackUrl: string): Leg {
    const [replacedBike] = fleet.listBikes(stationId);
    if (replacedBike) replacedBike.stationId = bike.stationId;
    bike.stationId = stationId;

    const leg: Leg = {
      id: randomUUID(),
      bike,
      callbackUrl,
      isCommitted: false,
      state: 'NOT_STARTED',
      startStationId: stationId,
    };
    legs.push(leg);
    return leg;
  }

  function delayLeg(leg: Leg) {
    leg.state = 'PREPARING';
    scheduleRelease?.(leg.bike.bikeId);
  }

  function startLeg(leg: Leg) {
    leg.state = 'IN_USE';
    leg.startedAt ??= clock.getCurrentTime();
    leg.bike.stationId = null;
  }

  function finishLeg(leg: Leg, stationId: string) {
    leg.bike.stationId = fleet.getStation(stationId).stationId;
    leg.state = 'FINISHED';
    leg.endedAt = clock.getCurrentTime();
    leg.endStationId = stationId;
  }

  async function sendCallback(leg: Leg, event: 'SET_IN_USE' | 'FINISH') {
    const response = await fetch(`${leg.callbackUrl}/legs/${leg.id}/events`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Accept-Language': 'ro',
        Api: 'TOMP',
        'Api-Version': '1.6.1',
        'maas-id': 'simulator',
        'X-API-Key': BIKE_CALLBACK_API_KEY,
      },
      body: JSON.stringify({
        event,
        time: event === 'FINISH' ? leg.endedAt : leg.startedAt,
        asset: { id: leg.bike.bikeId, stationId: leg.endStationId },
      }),
    });
    if (!response.ok) {
      throw new Error(`Callback ${event} returned status ${response.status}`);
    }
  }

  /** Opens the lock even after a cancellation, as a delayed lock command does. */
  async function releaseBike(bikeId: string) {
    const leg = getLastLeg(bikeId);
    startLeg(leg);
    await sendCallback(leg, 'SET_IN_USE');
  }

  async function dockBike(
    bikeId: string,
    stationId: string,
    { isCallbackLost = false } = {}
  ) {
    if (fleet.getBike(bikeId).stationId !== null) {
      throw new ConflictError('invalid_request', `Bike ${bikeId} is docked`);
    }
    const leg = getLastLeg(bikeId);
    finishLeg(leg, stationId);
    if (!isCallbackLost) await sendCallback(leg, 'FINISH');
  }

  return {
    clock,
    fleet,
    legs,
    settings,
    getBehaviour,
    getLastLeg,
    bookBike,
    delayLeg,
    startLeg,
    finishLeg,
    sendCallback,
    releaseBike,
    dockBike,
  };
}

export type Simulator = ReturnType<typeof createSimulator>;
