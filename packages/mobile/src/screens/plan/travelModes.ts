import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import type { TravelMode } from '../../services/journeys';

export const TRAVEL_MODES: TravelMode[] = ['bus', 'bike', 'walk'];

export const MODE_ICONS = {
  bus: BusIcon,
  bike: BicycleIcon,
  walk: PersonSimpleWalkIcon,
};
