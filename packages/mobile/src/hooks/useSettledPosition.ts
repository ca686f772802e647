import { useState } from 'react';
import { calculateDistanceMetres } from '../helpers/distance';
import type { Coordinates } from '../services/generated';

/** Follows `position` in steps of `stepMetres`, so that GPS drift starts no new request. */
export function useSettledPosition(
  position: Coordinates | null,
  stepMetres = 75
): Coordinates | null {
  const [settledPosition, setSettledPosition] = useState(position);
  const hasMoved =
    position && settledPosition
      ? calculateDistanceMetres(position, settledPosition) > stepMetres
      : position !== settledPosition;
  if (hasMoved) setSettledPosition(position);
  return settledPosition;
}
