// The built-up districts and the way each is laid out. Lengths are in metres.
import { getDistance, type Point } from '../planeGeometry.js';

// prettier-ignore
const LAYOUTS = {
  oldTown: { blockLength: 74, maxBend: 0.16, building: 'yes', plotWidth: 19, width: 17, depth: 15, setback: 7 },
  houses: { blockLength: 104, maxBend: 0.05, building: 'house', plotWidth: 27, width: 13, depth: 14, setback: 10 },
  flats: { blockLength: 128, maxBend: 0, building: 'apartments', plotWidth: 24, width: 52, depth: 14, setback: 15 },
  industry: { blockLength: 210, maxBend: 0, building: 'industrial', plotWidth: 45, width: 75, depth: 48, setback: 18 },
};

interface District {
  name: string;
  centre: Point;
  radius: number;
  layout: (typeof LAYOUTS)[keyof typeof LAYOUTS];
}

// prettier-ignore
export const DISTRICTS: District[] = [
  { name: 'Centrul Vechi', centre: [-40, -190], radius: 620, layout: LAYOUTS.oldTown },
  { name: 'Centrul Civic', centre: [120, 900], radius: 640, layout: LAYOUTS.flats },
  { name: 'Zăvoi', centre: [-1000, 130], radius: 620, layout: LAYOUTS.houses },
  { name: 'Viile Vechi', centre: [-1800, -160], radius: 620, layout: LAYOUTS.houses },
  { name: 'Grădiște', centre: [-980, 1020], radius: 600, layout: LAYOUTS.houses },
  { name: 'Prund', centre: [-1750, 1200], radius: 430, layout: LAYOUTS.houses },
  { name: 'Steagu', centre: [1150, 680], radius: 680, layout: LAYOUTS.flats },
  { name: 'Orizont', centre: [1800, 40], radius: 560, layout: LAYOUTS.flats },
  { name: 'Morarilor', centre: [1000, -120], radius: 540, layout: LAYOUTS.houses },
  { name: 'Tineretului', centre: [520, -800], radius: 560, layout: LAYOUTS.flats },
  { name: 'Lunca', centre: [1380, -1050], radius: 560, layout: LAYOUTS.houses },
  { name: 'Dumbrava', centre: [-230, -1130], radius: 680, layout: LAYOUTS.houses },
  { name: 'Sub Cetate', centre: [-1180, -720], radius: 540, layout: LAYOUTS.houses },
  { name: 'Zona Industrială', centre: [1150, 1690], radius: 500, layout: LAYOUTS.industry },
];

/** Returns undefined outside the town. */
export function findDistrict(point: Point): District | undefined {
  let nearestDistrict: District | undefined;
  let nearestRatio = 1;
  for (const district of DISTRICTS) {
    const ratio = getDistance(point, district.centre) / district.radius;
    if (ratio < nearestRatio) {
      nearestDistrict = district;
      nearestRatio = ratio;
    }
  }
  return nearestDistrict;
}
