import type { TFunction } from 'i18next';
import type { BikeRide } from '../../../services/generated';

export function describeFailure(t: TFunction, ride: BikeRide) {
  const reason = ride.lateUnlockState ?? ride.failureReason ?? 'refused';
  const values = { bikeId: ride.bikeId, station: ride.startStationName };
  return {
    outcome: t(
      ride.startedAt ? 'bikes.failure.cancelledTitle' : 'bikes.failure.title'
    ),
    title: t(`bikes.failure.${reason}.title`, values),
    message: t(`bikes.failure.${reason}.message`, values),
  };
}
