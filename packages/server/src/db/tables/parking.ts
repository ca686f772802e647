import type { Generated, Selectable } from 'kysely';

export const BILLING_MODES = ['prepaid', 'per_minute'] as const;

export const PARKING_SESSION_STATUSES = [
  'pending',
  'active',
  'ended',
  'cancelled',
] as const;

/** A zone's terms. A session copies them, so a later import does not affect it. */
export interface ParkingTariff {
  ratePer15MinMinor: number;
  maxMinutes: number;
  billingMode: (typeof BILLING_MODES)[number];
  activeHours: string;
}

interface ParkingSessionsTable extends ParkingTariff {
  id: Generated<string>;
  userId: string;
  vehicleId: string | null;
  plate: string;
  zoneCode: string;
  zoneName: string;
  /** `cancelled` means never paid. `active` may outlast `endAt` by a minute. */
  status: (typeof PARKING_SESSION_STATUSES)[number];
  /** Both instants are provisional while the status is `pending`. */
  startAt: Date;
  endAt: Date;
}

/** The order that started a session, and one per extension. */
interface ParkingOrdersTable {
  orderId: string;
  sessionId: string;
  sequenceNumber: Generated<number>;
  durationMinutes: number;
}

export interface ParkingTables {
  parkingSessions: ParkingSessionsTable;
  parkingOrders: ParkingOrdersTable;
}

export type ParkingSessionRow = Selectable<ParkingSessionsTable>;
