import type { TFunction } from 'i18next';
import type { BikeStation } from '../../../services/generated';

export function joinDetails(
  details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}

/** Says in words what a grey pin means. */
export function describeClosure(t: TFunction, station: BikeStation) {
  if (station.isRenting) return undefined;
  return t(
    station.isReturning ? 'bikes.station.returnsOnly' : 'bikes.station.closed'
  );
}

/** The station as one sentence, for screen readers. */
export function describeStation(t: TFunction, station: BikeStation): string {
  return [
    station.name,
    describeClosure(t, station),
    t('bikes.bikeCount', { count: station.bikesAvailable }),
    t('bikes.dockCount', { count: station.docksAvailable }),
  ]
    .filter(Boolean)
    .join(', ');
}
