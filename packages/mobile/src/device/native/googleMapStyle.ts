// Android's Google map reads `userInterfaceStyle` only when it is created, so
// the theme reaches it as a style document, which applies at once.
import type { MapStyleElement } from 'react-native-maps';
import { MAP_COLORS, type MapColors } from '../../theme/mapColors';

function createColorRule(
  featureType: string,
  elementType: string,
  color: string
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHidingRule(
  featureType: string,
  elementType: string
): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.ground),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.ground),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.building),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('poi.park', 'labels.text.fill', colors.parkLabel),
    createColorRule('road', 'geometry.fill', colors.road),
    createColorRule('road', 'geometry.stroke', colors.roadOutline),
    createColorRule('road.arterial', 'geometry.fill', colors.mainRoad),
    createColorRule('road.highway', 'geometry.fill', colors.mainRoad),
    createColorRule('transit.line', 'geometry', colors.railway),
    createColorRule('water', 'geometry', colors.water),
    createColorRule('water', 'labels.text.fill', colors.waterLabel),
    createHidingRule('all', 'labels.icon'),
    createHidingRule('poi.business', 'labels'),
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: createMapStyle(MAP_COLORS.light),
  dark: createMapStyle(MAP_COLORS.dark),
};
