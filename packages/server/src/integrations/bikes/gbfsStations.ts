import type { z } from 'zod';
import type { BikeStation } from './BikeStation.js';
import {
  stationInformationSchema,
  stationListSchema,
  stationStatusSchema,
  type StationInformation,
  type StationStatus,
} from './gbfsSchemas.js';

const MISSING_STATUS: Omit<StationStatus, 'station_id'> = {
  num_docks_available: 0,
  is_installed: false,
  is_renting: false,
  is_returning: false,
  last_reported: null,
};

/** Skips invalid rows. A file with only invalid rows is an error, like an outage. */
function parseRowsById<Row extends { station_id: string }>(
  feedName: string,
  data: unknown,
  rowSchema: z.ZodType<Row>
): Map<string, Row> {
  const { stations } = stationListSchema.parse(data);
  const rows = stations.flatMap(row => rowSchema.safeParse(row).data ?? []);
  if (rows.length === 0 && stations.length > 0) {
    throw new Error(
      `All ${stations.length} rows of GBFS feed ${feedName} are invalid`
    );
  }
  return new Map(rows.map(row => [row.station_id, row]));
}

function buildStation(
  information: StationInformation,
  status = MISSING_STATUS
): BikeStation {
  const bikesAvailable =
    status.num_vehicles_available ?? status.num_bikes_available ?? 0;
  const docksAvailable =
    status.num_docks_available ??
    Math.max(0, (information.capacity ?? 0) - bikesAvailable);
  return {
    stationId: information.station_id,
    name: information.name.trim(),
    lat: information.lat,
    lon: information.lon,
    capacity: information.capacity ?? bikesAvailable + docksAvailable,
    bikesAvailable,
    docksAvailable,
    isRenting: status.is_installed && status.is_renting,
    isReturning: status.is_installed && status.is_returning,
    lastReported: status.last_reported,
  };
}

/** Joins the `data` members of station_information and station_status. */
export function parseStations(
  informationData: unknown,
  statusData: unknown
): BikeStation[] {
  const informationById = parseRowsById(
    'station_information',
    informationData,
    stationInformationSchema
  );
  const statusById = parseRowsById(
    'station_status',
    statusData,
    stationStatusSchema
  );
  return [...informationById].map(([stationId, information]) =>
    buildStation(information, statusById.get(stationId))
  );
}
