// Route names and params. This is all that screens import from navigation.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountStackParams } from './account';
import type { AuthStackParams } from './auth';
import type { BikesStackParams, BikesTabParams } from './bikes';
import type { DeparturesStackParams } from './departures';
import type { ParkingStackParams, ParkingTabParams } from './parking';
import type { PlanStackParams } from './plan';
import type { TicketsStackParams } from './tickets';
import type { WalletStackParams } from './wallet';

export type TabParams = {
  Plan: undefined;
  Departures: undefined;
  Tickets: undefined;
  Bikes: BikesTabParams;
  Parking: ParkingTabParams;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthStackParams &
  AccountStackParams &
  PlanStackParams &
  DeparturesStackParams &
  TicketsStackParams &
  WalletStackParams &
  BikesStackParams &
  ParkingStackParams;

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
