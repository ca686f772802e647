import { useLocation } from '../../../hooks/useLocation';
import { useSettledPosition } from '../../../hooks/useSettledPosition';

/** Small enough for honest distances, large enough that rows do not swap with GPS drift. */
const POSITION_STEP_METRES = 25;

export function useRiderPosition() {
  const { status, position } = useLocation();
  return {
    position: useSettledPosition(position, POSITION_STEP_METRES),
    isLocating: status === 'locating',
  };
}
