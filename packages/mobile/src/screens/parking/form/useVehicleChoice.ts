import { useAppStore } from '../../../hooks/useAppStore';
import { useVehicles } from '../../../hooks/useVehicles';
import { isRunning } from '../sessionTime';
import { useStoredSessions } from '../useStoredSessions';

/** Of the vehicles that are not parked, selects the chosen, last used or newest one. */
export function useVehicleChoice(chosenVehicleId: string | null) {
  const vehiclesQuery = useVehicles();
  const lastVehicleId = useAppStore('parking', state => state.lastVehicleId);
  const parkedPlates = useStoredSessions(isRunning).map(({ plate }) => plate);

  const vehicles = (vehiclesQuery.data ?? []).map(vehicle => ({
    ...vehicle,
    isParked: parkedPlates.includes(vehicle.plate),
  }));
  const availableVehicles = vehicles.filter(({ isParked }) => !isParked);
  const preferredId = chosenVehicleId ?? lastVehicleId;
  const vehicle =
    availableVehicles.find(({ id }) => id === preferredId) ??
    availableVehicles.at(-1);

  return { vehiclesQuery, vehicles, vehicle };
}
