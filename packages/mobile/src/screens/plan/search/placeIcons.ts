import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { BedIcon } from 'phosphor-react-native/src/icons/Bed';
import { BriefcaseIcon } from 'phosphor-react-native/src/icons/Briefcase';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { ChurchIcon } from 'phosphor-react-native/src/icons/Church';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { RoadHorizonIcon } from 'phosphor-react-native/src/icons/RoadHorizon';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { TrainIcon } from 'phosphor-react-native/src/icons/Train';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import type { IconGlyph } from '../../../components';
import type { PlaceCategory } from '../../../services/generated';

export const CATEGORY_ICONS: Record<PlaceCategory, IconGlyph> = {
  stop: BusIcon,
  street: RoadHorizonIcon,
  address: MapPinIcon,
  district: BuildingsIcon,
  square: MapPinIcon,
  train_station: TrainIcon,
  bus_station: BusIcon,
  airport: AirplaneTiltIcon,
  park: TreeIcon,
  sport: BarbellIcon,
  culture: BankIcon,
  worship: ChurchIcon,
  education: GraduationCapIcon,
  health: FirstAidIcon,
  shop: ShoppingBagIcon,
  food: ForkKnifeIcon,
  hotel: BedIcon,
  other: MapPinIcon,
};

export const SHORTCUT_ICONS = { home: HouseIcon, work: BriefcaseIcon };
