import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CityMap } from '../../../components/map/CityMap';
import type { MapPoint } from '../../../device/MapView';
import type { ParkingZone } from '../../../services/generated';
import { spacing, useTheme } from '../../../theme';

export const ZONE_MAP_HEIGHT = 88;

const FILL_OPACITY_HEX = '29';

interface ZoneMapProps {
  zone: ParkingZone;
  userPosition: MapPoint | null;
}

function convertRing(ring: number[][]): MapPoint[] {
  return ring.map(([lon = 0, lat = 0]) => ({ lat, lon }));
}

export function ZoneMap({ zone, userPosition }: ZoneMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const polygons = zone.polygon.coordinates.map(
    ([outline = [], ...holes], index) => ({
      id: `${zone.code}:${index}`,
      outline: convertRing(outline),
      holes: holes.map(convertRing),
      fillColor: colors.accent + FILL_OPACITY_HEX,
      strokeColor: colors.accent,
      strokeWidth: 2,
    })
  );

  return (
    <CityMap
      isInteractive={false}
      camera={{
        fitPoints: polygons.flatMap(polygon => polygon.outline),
        margin: spacing.s,
      }}
      polygons={polygons}
      userPosition={userPosition}
      accessibilityLabel={t('parking.zone.mapLabel', { code: zone.code })}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: ZONE_MAP_HEIGHT } });
