// The parts of a GTFS-Realtime message that Drumo reads, as plain objects in
// which an absent field is undefined.
import bindings from 'gtfs-realtime-bindings';

const { FeedMessage, FeedHeader } = bindings.transit_realtime;

const FETCH_TIMEOUT_MS = 10_000;

export interface TripDescriptor {
  tripId?: string;
  /** `YYYYMMDD` */
  startDate?: string;
  /** `HH:MM:SS` */
  startTime?: string;
  scheduleRelationship?: number;
}

export interface StopTimeEvent {
  delay?: number;
  /** Epoch seconds, like every instant of a message. */
  time?: number;
}

export interface StopTimeUpdate {
  stopSequence?: number;
  stopId?: string;
  arrival?: StopTimeEvent;
  departure?: StopTimeEvent;
  scheduleRelationship?: number;
}

export interface TripUpdateMessage {
  trip: TripDescriptor;
  stopTimeUpdate?: StopTimeUpdate[];
  delay?: number;
  timestamp?: number;
}

export interface TranslatedString {
  translation?: { text: string; language?: string }[];
}

/** Selects what matches every field that is present. */
export interface EntitySelector {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
  trip?: TripDescriptor;
  stopId?: string;
}

export interface AlertMessage {
  activePeriod?: { start?: number; end?: number }[];
  informedEntity?: EntitySelector[];
  headerText?: TranslatedString;
  descriptionText?: TranslatedString;
}

export interface FeedEntity {
  id: string;
  tripUpdate?: TripUpdateMessage;
  alert?: AlertMessage;
}

export interface RealtimeFeed {
  header: { timestamp?: number };
  entity?: FeedEntity[];
}

export function decodeRealtimeFeed(bytes: Uint8Array): RealtimeFeed {
  const message = FeedMessage.decode(bytes);
  if (
    message.header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL
  ) {
    throw new Error('incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }
  return FeedMessage.toObject(message, { longs: Number }) as RealtimeFeed;
}

export async function fetchRealtimeFeed(
  url: string,
  signal?: AbortSignal
): Promise<RealtimeFeed> {
  const timeout = AbortSignal.timeout(FETCH_TIMEOUT_MS);
  const response = await fetch(url, {
    signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
  });
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(`Feed answered with status ${response.status}`);
  }
  return decodeRealtimeFeed(bytes);
}
