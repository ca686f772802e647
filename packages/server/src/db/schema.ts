// Tables are camelCase here and snake_case in PostgreSQL.
import type { AccountTables } from './tables/account.js';
import type { BikeTables } from './tables/bike.js';
import type { CityTables } from './tables/city.js';
import type { ParkingTables } from './tables/parking.js';
import type { PaymentTables } from './tables/payment.js';
import type { TransitTables } from './tables/transit.js';

export type Schema = AccountTables &
  CityTables &
  PaymentTables &
  TransitTables &
  BikeTables &
  ParkingTables;
