// Which named OpenStreetMap features are destinations, and what riders call them.
import type { OsmTags } from '../osm/osmData.js';
import type { PlaceCategory } from './placeData.js';

/** A tag is `key=value`, or `key` for any value. */
type RuleRow = [
  tags: string,
  category: PlaceCategory,
  prominence: number,
  keywords?: string,
];

// The first matching row applies.
// prettier-ignore
const RULE_ROWS: RuleRow[] = [
  ['aeroway=aerodrome', 'airport', 1, 'aeroport airport'],
  ['railway=station', 'train_station', 0.8, 'gara tren CFR train railway station'],
  ['railway=halt', 'train_station', 0.6, 'gara halta tren train railway station'],
  ['amenity=bus_station', 'bus_station', 0.6, 'autogara bus station'],
  ['place=city', 'other', 0.5],
  ['place=town place=village', 'district', 0.9],
  ['place=suburb place=quarter place=neighbourhood', 'district', 0.7, 'cartier'],
  ['place=square', 'square', 0.9, 'square'],
  ['shop=mall', 'shop', 1, 'mall shopping'],
  ['amenity=marketplace', 'shop', 0.6, 'piata market'],
  ['shop=supermarket', 'shop', 0.4, 'supermarket'],
  ['amenity=hospital', 'health', 0.7, 'spital hospital'],
  ['amenity=pharmacy', 'health', 0.2, 'farmacie pharmacy'],
  ['amenity=clinic amenity=doctors amenity=dentist', 'health', 0.3, 'clinica'],
  ['amenity=university', 'education', 0.7, 'universitate facultate university'],
  ['amenity=college amenity=school', 'education', 0.5, 'scoala liceul school'],
  ['amenity=kindergarten amenity=library', 'education', 0.3],
  ['amenity=theatre', 'culture', 0.7, 'teatru theatre'],
  ['tourism=museum', 'culture', 0.6, 'muzeu museum'],
  ['amenity=townhall', 'culture', 0.8, 'primarie town city hall'],
  ['tourism=zoo', 'park', 0.9, 'zoo gradina zoologica'],
  ['tourism=attraction historic=castle', 'culture', 0.7],
  ['amenity=place_of_worship', 'worship', 0.4, 'biserica church'],
  ['amenity=cinema amenity=arts_centre tourism=gallery historic', 'culture', 0.4],
  ['leisure=park', 'park', 0.6, 'parc park'],
  ['leisure=garden leisure=nature_reserve natural=water natural=peak natural=wood landuse=forest tourism=viewpoint', 'park', 0.4],
  ['leisure=stadium', 'sport', 0.7, 'stadion stadium'],
  ['leisure=sports_centre leisure=fitness_centre leisure=ice_rink leisure=water_park', 'sport', 0.4],
  ['tourism=hotel tourism=hostel tourism=motel tourism=guest_house tourism=alpine_hut', 'hotel', 0.3, 'hotel'],
  ['amenity=restaurant amenity=fast_food', 'food', 0.2, 'restaurant'],
  ['amenity=cafe amenity=bar amenity=pub', 'food', 0.2, 'cafenea cafe bar'],
  ['aerialway=station', 'other', 0.5, 'telecabina cable car'],
  ['amenity=police amenity=courthouse amenity=post_office office=government', 'other', 0.4],
  ['shop', 'shop', 0.1],
  ['amenity=bank amenity=fuel landuse=cemetery landuse=commercial landuse=industrial building=retail building=office building=commercial office', 'other', 0.1],
];

const RULES = RULE_ROWS.map(([tags, category, prominence, keywords = '']) => ({
  tags: tags.split(' ').map(tag => tag.split('=')),
  category,
  prominence,
  keywords,
}));

export function findLandmarkRule(tags: OsmTags) {
  // Ticket kiosks carry the name of their stop.
  if (tags.shop === 'ticket') return undefined;

  return RULES.find(rule =>
    rule.tags.some(([key, value]) =>
      value === undefined ? key! in tags : tags[key!] === value
    )
  );
}
