import type { Localized } from '../../config/language.js';

export const BLOCKER_KINDS = ['ticket', 'parking', 'ride', 'payment'] as const;

export interface DeletionBlocker {
  kind: (typeof BLOCKER_KINDS)[number];
  /** The id of the ticket, parking session, ride or order. */
  id: string;
  productName: Localized<string> | null;
  plate: string | null;
  /** Null for a ride, which lasts until the bike is docked. */
  endsAt: Date | null;
}

/** What the app and the web page show before a rider confirms a deletion. */
export interface DeletionStatus {
  blockers: DeletionBlocker[];
  forfeitedDayCount: number;
  unpaidRide: { id: string; amountMinor: number } | null;
}
