// What the map draws for a journey.
import { decode } from '@mapbox/polyline';
import { LineBadge } from '../../../components/transit/LineBadge';
import type { MapMarker, MapPoint, MapPolyline } from '../../../device/MapView';
import type { JourneyLeg } from '../../../services/generated';
import type { Colors } from '../../../theme/colors';
import { DestinationPin, OriginDot, StopRing } from './RouteMarkers';

const LINE_WIDTH = 5.5;
const OUTLINE_WIDTH = 8;
const OUTLINE_BRIGHTNESS = 0.6;

export function getLegColor(leg: JourneyLeg, colors: Colors): string {
  if (leg.mode === 'bus') return leg.line.colour ?? colors.accentFill;
  return leg.mode === 'bike' ? colors.success : colors.accent;
}

/** `color` is `#RRGGBB`. */
function darkenColor(color: string): string {
  return color.replace(/\w\w/g, channel =>
    Math.round(parseInt(channel, 16) * OUTLINE_BRIGHTNESS)
      .toString(16)
      .padStart(2, '0')
  );
}

function decodeLegPoints(leg: JourneyLeg): MapPoint[] {
  return decode(leg.geometry).map(([lat, lon]) => ({ lat, lon }));
}

function getLegMidpoint(leg: JourneyLeg): MapPoint {
  const points = decodeLegPoints(leg);
  const middleIndex = (points.length - 1) / 2;
  const before = points[Math.floor(middleIndex)] ?? leg.from;
  const after = points[Math.ceil(middleIndex)] ?? leg.to;
  return {
    lat: (before.lat + after.lat) / 2,
    lon: (before.lon + after.lon) / 2,
  };
}

export function createRouteLines(
  legs: JourneyLeg[],
  colors: Colors
): MapPolyline[] {
  return legs.flatMap((leg, index) => {
    const line = {
      id: `${leg.mode}-${index}`,
      points: decodeLegPoints(leg),
      color: getLegColor(leg, colors),
      width: LINE_WIDTH,
    };
    if (leg.mode === 'walk') return { ...line, isDotted: true };

    // The outline keeps a yellow or white line visible on a light map.
    const color = darkenColor(line.color);
    const id = `${line.id}-outline`;
    return [{ ...line, id, color, width: OUTLINE_WIDTH }, line];
  });
}

export function createLegMarkers(leg: JourneyLeg, index: number): MapMarker[] {
  if (leg.mode === 'walk') return [];
  const markers: MapMarker[] = [
    {
      id: `start-${index}`,
      position: leg.from,
      content: <StopRing />,
      zIndex: 2,
    },
    { id: `end-${index}`, position: leg.to, content: <StopRing />, zIndex: 2 },
  ];
  if (leg.mode === 'bike') return markers;

  const badge = {
    id: `line-${index}`,
    position: getLegMidpoint(leg),
    content: <LineBadge line={leg.line} isSmall />,
    contentKey: leg.line.name,
    zIndex: 1,
  };
  return [...markers, badge];
}

export function createPlaceMarkers(
  points: Record<'origin' | 'destination' | 'pin', MapPoint | null | undefined>
): MapMarker[] {
  return Object.entries(points).flatMap(([id, position]) => {
    if (!position) return [];
    const content = id === 'origin' ? <OriginDot /> : <DestinationPin />;
    return { id, position, content, zIndex: 3 };
  });
}
