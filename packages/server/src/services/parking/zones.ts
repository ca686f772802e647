import { NotFoundError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import { calculateDurationLimit } from './durationLimit.js';
import { getPaidHoursState } from './paidHours.js';
import { normalizeZoneCode, type ParkingZone } from './ParkingZone.js';
import type { ParkingZoneStore, ZoneIndex } from './parkingZoneStore.js';
import type { PositionFix } from './zoneDetector.js';

const PAGE_SIZE = 20;

export interface ZoneContext extends ServiceContext {
  parkingZoneStore: ParkingZoneStore;
}

/** Adds what depends on the current time. */
function describeZone({ clock, config }: ServiceContext, zone: ParkingZone) {
  const now = clock.getCurrentTime();
  const hours = getPaidHoursState(zone.activeHours, now, config.CITY_TIME_ZONE);
  return {
    ...zone,
    isFreeNow: !hours.isPaid,
    nextChangeAt: hours.changesAt,
    durationLimit: calculateDurationLimit(zone.maxMinutes, now, hours),
  };
}

/** Codes that start with `query` come first, then matching names. */
function searchZones(index: ZoneIndex, query: string): ParkingZone[] {
  const codePrefix = normalizeZoneCode(query);
  const codeMatches = [...index.zonesByCode]
    .filter(([code]) => code.startsWith(codePrefix))
    .map(([, zone]) => zone);
  const nameMatches = index.nameIndex
    .searchItems(query)
    .map(({ item }) => item);
  return [...new Set([...codeMatches, ...nameMatches])];
}

export function listZones(
  context: ZoneContext,
  { query = '', cursor: offset = 0 }: { query?: string; cursor?: number }
) {
  const index = context.parkingZoneStore.getValue();
  const zones = index ? searchZones(index, query) : [];
  const endOffset = offset + PAGE_SIZE;
  return {
    items: zones
      .slice(offset, endOffset)
      .map(zone => describeZone(context, zone)),
    nextCursor: endOffset < zones.length ? String(endOffset) : undefined,
  };
}

export function getZone(context: ZoneContext, code: string) {
  const index = context.parkingZoneStore.getValue();
  const zone = index?.zonesByCode.get(normalizeZoneCode(code));
  if (!zone) {
    throw new NotFoundError('parking_zone_not_found', `Zone ${code} not found`);
  }
  return describeZone(context, zone);
}

export function detectZone(context: ZoneContext, fix: PositionFix) {
  const detection = context.parkingZoneStore.getValue()?.detectZone(fix);
  return {
    zone: detection?.zone ? describeZone(context, detection.zone) : null,
    warning: detection?.warning ?? null,
  };
}
