// What a ride's order and receipt say.
import type { BikeRideRow } from '../../db/tables/bike.js';
import { countStartedMinutes } from './rideCost.js';

export function buildRideOrder(ride: BikeRideRow) {
  if (!ride.startedAt || !ride.endedAt) {
    throw new Error(
      `Ride ${ride.id} has status ${ride.status}, expected ended`
    );
  }
  const durationMs = ride.endedAt.getTime() - ride.startedAt.getTime();
  const lines = [
    {
      description: { ro: 'Deblocare bicicletă', en: 'Bike unlock' },
      quantity: 1,
      unitPriceMinor: ride.unlockFeeMinor,
    },
    {
      description: { ro: 'Minut pe bicicletă', en: 'Minute of riding' },
      quantity: countStartedMinutes(durationMs),
      unitPriceMinor: ride.ratePerMinuteMinor,
    },
  ];
  const route = [ride.startStationName, ride.endStationName]
    .filter(Boolean)
    .join(' – ');
  return {
    type: 'bike' as const,
    lines: lines.filter(line => line.unitPriceMinor > 0),
    details: {
      ro: `Bicicleta ${ride.bikeId} · ${route}`,
      en: `Bike ${ride.bikeId} · ${route}`,
    },
  };
}
