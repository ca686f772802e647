import { skipToken, useQuery } from '@tanstack/react-query';
import type { Position } from '../../../device/LocationService';
import { MINUTE_MS, SECOND_MS } from '../../../helpers/time';
import { PAYMENT_QUERY_META } from '../../../hooks/paymentQueries';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../hooks/useServices';
import type { ApiClient } from '../../../services/api';
import type { ParkingZoneDetection } from '../../../services/generated';
import { detectZone, getZone } from '../../../services/parking';

/** About 10 m, so that jitter in the fix does not cause a request. */
function roundPosition({ lat, lon, accuracyMetres }: Position): Position {
  return {
    lat: Number(lat.toFixed(4)),
    lon: Number(lon.toFixed(4)),
    accuracyMetres: Math.ceil(accuracyMetres / 10) * 10,
  };
}

async function fetchZone(
  api: ApiClient,
  source: string | Position
): Promise<ParkingZoneDetection> {
  return typeof source === 'string'
    ? { zone: await getZone(api, source), warning: null }
    : detectZone(api, source);
}

/** Queries the zone with `zoneCode`, or else the one at `position`. */
export function useZoneQuery(
  zoneCode: string | null,
  position: Position | null
) {
  const { api, clock } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const source = zoneCode ?? (position && roundPosition(position));

  return useQuery({
    queryKey: ['parking', 'zone', source],
    queryFn: source ? () => fetchZone(api, source) : skipToken,
    enabled: isScreenVisible,
    meta: PAYMENT_QUERY_META,
    // A moving rider keeps seeing the last zone; a typed code never shows another.
    placeholderData: previous => (position && !zoneCode ? previous : undefined),
    // Paid hours, and with them the steps on offer, change on a whole minute.
    refetchInterval: () =>
      MINUTE_MS - (clock.getNowMs() % MINUTE_MS) + SECOND_MS,
  });
}

export type ZoneQuery = ReturnType<typeof useZoneQuery>;
