import type { Point } from '../planeGeometry.js';

/** Each stop lies on the main road nearest to its point. */
// prettier-ignore
export const STOP_POINTS: Record<string, Point> = {
  'Piața Unirii': [-20, -66], 'Teatrul Municipal': [-370, -100], 'Cinema Patria': [320, -55],
  'Primărie': [88, 130], 'Catedrală': [140, 610], 'Casa de Cultură': [225, 960], 'Gara': [322, 1305],
  'Poarta Sibiului': [-800, -50], 'Belșug': [-1250, -65], 'Viile Vechi': [-1720, -250], 'Cramă': [-2200, -420],
  'Piața Agroalimentară': [555, -280], 'Abator': [830, -580], 'Sala Sporturilor': [1180, -880], 'Lunca': [1450, -1115], 'Sere': [1760, -1310],
  'Grădiște': [-540, 785], 'Poșta Centrală': [-130, 768], 'Tribunal': [440, 715], 'Policlinică': [920, 475],
  'Școala Ion Creangă': [-1020, 885], 'Prund': [-1570, 1110], 'Bariera Clujului': [-1980, 1305],
  'Pompieri': [1370, 205], 'Orizont': [1790, 58], 'Arin Plaza': [2100, -32],
  'Bibliotecă': [32, -330], 'Grădina Publică': [35, -760], 'Dumbrava': [-100, -1160], 'Pepinieră': [-185, -1440], 'Grădina Zoologică': [-158, -1690],
  'Muzeul de Istorie': [-480, -380], 'Bastionul Fierarilor': [-150, -555], 'Parcul Trandafirilor': [330, -530],
  'Podul Vechi': [-620, 290], 'Avram Iancu': [-682, 640], 'Cimitirul Eroilor': [-696, 1120],
  'Ștrand': [-1330, 405], 'Colegiul Eminescu': [-830, 260], 'Parcul Central': [-260, 152], 'Muzeul de Artă': [310, 165],
  'Depou': [-1080, 1285], 'Ceferiștilor': [-520, 1345], 'Autogara Nord': [-120, 1360], 'Vămii': [700, 1245], 'Siloz': [1200, 1070],
  'Steagu': [1520, 830], 'Liceul Tehnologic': [1640, 480], 'Muncii': [1520, -60], 'Podul Morarilor': [1170, -545],
  'Podul Traian': [570, 5], 'Hanul Morarilor': [930, 185],
  'Decebal': [800, 900], 'Zona Industrială': [1010, 1530], 'Uzina Mecanică': [1195, 1860],
  'Moara de Apă': [-1435, 840], 'Viilor': [-1545, 170],
  'Sub Cetate': [-1410, -370], 'Spitalul Județean': [-1230, -700], 'Livezilor': [-830, -970], 'Stupinei': [-370, -1010],
  'Universitate': [230, -965], 'Stadion': [690, -890],
};

/** Stops whose platforms belong to one GTFS station. */
export const STATION_NAMES = ['Piața Unirii', 'Gara'];

export interface LinePlan {
  name: string;
  colour: string;
  textColour: string;
  headwayMinutes: number;
  /** The line takes the shortest way through these and calls at every stop on it. */
  viaStops: string[];
}

// prettier-ignore
export const LINE_PLANS: LinePlan[] = [
  { name: '1', colour: 'FFD500', textColour: '000000', headwayMinutes: 8, viaStops: ['Cramă', 'Piața Unirii', 'Gara'] },
  { name: '2', colour: '00A651', textColour: '000000', headwayMinutes: 10, viaStops: ['Sere', 'Piața Unirii', 'Avram Iancu', 'Bariera Clujului'] },
  { name: '3', colour: 'D92D20', textColour: 'FFFFFF', headwayMinutes: 10, viaStops: ['Grădina Zoologică', 'Muzeul de Istorie', 'Piața Unirii', 'Arin Plaza'] },
  { name: '4', colour: '7A3FC4', textColour: 'FFFFFF', headwayMinutes: 12, viaStops: ['Gara', 'Steagu', 'Stadion', 'Universitate'] },
  { name: '5', colour: 'FF8A1F', textColour: '000000', headwayMinutes: 15, viaStops: ['Uzina Mecanică', 'Tribunal', 'Bibliotecă', 'Grădina Zoologică'] },
  { name: '6', colour: '00B3A4', textColour: '000000', headwayMinutes: 15, viaStops: ['Gara', 'Depou', 'Spitalul Județean', 'Stadion'] },
  { name: '7', colour: '0B57B7', textColour: 'FFFFFF', headwayMinutes: 12, viaStops: ['Bariera Clujului', 'Tribunal', 'Arin Plaza'] },
  { name: '8', colour: 'C9187A', textColour: 'FFFFFF', headwayMinutes: 12, viaStops: ['Spitalul Județean', 'Piața Unirii', 'Hanul Morarilor', 'Decebal', 'Gara'] },
  { name: '12', colour: '6CCBEA', textColour: '000000', headwayMinutes: 15, viaStops: ['Ștrand', 'Muzeul de Artă', 'Parcul Trandafirilor', 'Universitate'] },
  { name: '14', colour: '8C5A2B', textColour: 'FFFFFF', headwayMinutes: 20, viaStops: ['Gara', 'Cimitirul Eroilor', 'Teatrul Municipal', 'Bibliotecă', 'Stadion', 'Sere'] },
];
