/** Returns a closed ring from its south-west corner. */
export function createSquare(lon: number, lat: number, sideDegrees: number) {
  return [
    [lon, lat],
    [lon + sideDegrees, lat],
    [lon + sideDegrees, lat + sideDegrees],
    [lon, lat + sideDegrees],
    [lon, lat],
  ];
}

export function createPolygon(...rings: number[][][]) {
  return { type: 'Polygon', coordinates: rings };
}

export function createFeature(
  properties: object = {},
  geometry: object | null = createPolygon(createSquare(25, 45, 0.01))
) {
  return {
    type: 'Feature',
    properties: {
      code: 'A1',
      name: 'Centrul istoric',
      ratePer15MinMinor: 200,
      maxMinutes: 120,
      billingMode: 'prepaid',
      activeHours: '24/7',
      ...properties,
    },
    geometry,
  };
}

export function createCollection(features: object[]) {
  return { type: 'FeatureCollection', features };
}
