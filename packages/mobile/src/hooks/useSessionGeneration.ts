import { useState } from 'react';
import { useAppStore } from './useAppStore';

/** Starts at 0, and increases each time a user signs out or is replaced. */
export function useSessionGeneration(): number {
  const ownerId = useAppStore('session', state => state.ownerId);
  const [previousOwnerId, setPreviousOwnerId] = useState(ownerId);
  const [generation, setGeneration] = useState(0);

  if (ownerId !== previousOwnerId) {
    setPreviousOwnerId(ownerId);
    if (previousOwnerId) setGeneration(generation + 1);
  }
  return generation;
}
