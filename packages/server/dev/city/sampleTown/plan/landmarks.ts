import type { Point } from '../planeGeometry.js';

type LandmarkRow = [name: string, key: string, value: string, near: Point];

/** Each landmark takes over the building nearest to its point. */
export const LANDMARK_ROWS: LandmarkRow[] = [
  ['Gara Târgu Arin', 'railway', 'station', [330, 1375]],
  ['Autogara Nord', 'amenity', 'bus_station', [-130, 1330]],
  ['Primăria Târgu Arin', 'amenity', 'townhall', [130, 70]],
  ['Teatrul Municipal', 'amenity', 'theatre', [-330, -130]],
  ['Biserica Sfântul Nicolae', 'amenity', 'place_of_worship', [-130, -290]],
  ['Catedrala Sfânta Treime', 'amenity', 'place_of_worship', [90, 640]],
  ['Muzeul de Istorie', 'tourism', 'museum', [-440, -390]],
  ['Muzeul de Artă', 'tourism', 'museum', [300, 120]],
  ['Turnul cu Ceas', 'tourism', 'attraction', [230, -250]],
  ['Biblioteca Județeană', 'amenity', 'library', [60, -340]],
  ['Casa de Cultură', 'amenity', 'arts_centre', [260, 940]],
  ['Cinema Patria', 'amenity', 'cinema', [380, -90]],
  ['Piața Agroalimentară', 'amenity', 'marketplace', [560, -330]],
  ['Arin Plaza', 'shop', 'mall', [2080, 10]],
  ['Spitalul Județean', 'amenity', 'hospital', [-1300, -680]],
  ['Policlinica Steagu', 'amenity', 'clinic', [930, 520]],
  ['Farmacia Tei', 'amenity', 'pharmacy', [-170, -70]],
  ['Universitatea din Târgu Arin', 'amenity', 'university', [240, -930]],
  ['Colegiul Național Mihai Eminescu', 'amenity', 'school', [-820, 230]],
  ['Liceul Tehnologic', 'amenity', 'school', [1590, 620]],
  ['Școala Gimnazială Ion Creangă', 'amenity', 'school', [-1020, 930]],
  ['Grădina Zoologică', 'tourism', 'zoo', [-190, -1680]],
  ['Sala Sporturilor', 'leisure', 'sports_centre', [1200, -860]],
  ['Hotel Coroana', 'tourism', 'hotel', [-110, 90]],
  ['Hanul Morarilor', 'amenity', 'restaurant', [930, 150]],
  ['Cafeneaua Veche', 'amenity', 'cafe', [-250, 50]],
  ['Brutăria Spicul', 'shop', 'bakery', [150, -90]],
  ['Supermarket Belșug', 'shop', 'supermarket', [-1250, -40]],
  ['Poșta Centrală', 'amenity', 'post_office', [-230, 800]],
  ['Tribunalul', 'amenity', 'courthouse', [450, 740]],
  ['Uzina Mecanică', 'office', 'company', [1230, 1850]],
];

/** Each of these parks fills the block around its point. */
export const BLOCK_PARK_ROWS: [name: string, inside: Point][] = [
  ['Parcul Trandafirilor', [270, -390]],
  ['Parcul Gării', [420, 1220]],
  ['Parcul Copiilor', [1230, 660]],
  ['Parcul Civic', [-60, 900]],
  ['Grădina Publică', [-260, -760]],
  ['Parcul Orizont', [1800, 260]],
  ['Parcul Viilor', [-1720, 20]],
  ['Parcul Zăvoi', [-950, 130]],
  ['Parcul Grădiște', [-1000, 1120]],
  ['Parcul Lunca', [1480, -960]],
  ['Parcul Traian', [520, 500]],
];
