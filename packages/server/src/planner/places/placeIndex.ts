import { PointIndex } from '../geometry/PointIndex.js';
import { createTextIndex } from '../search/textIndex.js';
import type { House, PlaceData, SearchablePlace, Street } from './placeData.js';

export function toAddress(street: Street, house: House): SearchablePlace {
  return {
    name: `${street.name} ${house.number}`,
    category: 'address',
    description: null,
    lat: house.lat,
    lon: house.lon,
    prominence: street.prominence,
    keywords: '',
  };
}

export function buildPlaceIndex({ landmarks, streets }: PlaceData) {
  const isDistrict = (place: SearchablePlace) => place.category === 'district';
  return {
    landmarkNames: createTextIndex(landmarks, landmark => landmark),
    streetNames: createTextIndex(streets, street => street),
    districtPoints: new PointIndex(landmarks.filter(isDistrict)),
    landmarkPoints: new PointIndex(
      landmarks.filter(landmark => !isDistrict(landmark))
    ),
    addressPoints: new PointIndex(
      streets.flatMap(street =>
        street.houses.map(house => toAddress(street, house))
      )
    ),
    streetPoints: new PointIndex(
      streets.flatMap(({ name, points }) =>
        points.map(point => ({ ...point, name }))
      )
    ),
  };
}

export type PlaceIndex = ReturnType<typeof buildPlaceIndex>;
