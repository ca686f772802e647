// The river, the railway and the land that stays free of streets and houses.
import type { OsmTags } from '../../../../src/planner/osm/osmData.js';
import { drawCurve, drawLoop, parsePoints } from '../curves.js';
import { widenLine, type Point } from '../planeGeometry.js';

export interface Area {
  tags: OsmTags;
  outline: Point[];
}

export const RIVER = drawCurve(
  parsePoints(
    '-5200,1700 -4300,1750 -3600,1400 -2800,1050 -2100,1000 -1500,640 -950,560 -520,400 -100,440 300,380 620,150 900,-180 1350,-380 1800,-800 2500,-1000 3100,-1600 4000,-1800 5200,-2700'
  )
);

export const RAILWAY = drawCurve(
  parsePoints(
    '-5200,2900 -3600,2250 -2000,1750 -600,1520 400,1440 1400,1180 2400,700 3600,350 5200,200'
  )
);

function createRiverArea(tags: OsmTags, halfWidth: number): Area {
  return { tags, outline: widenLine(RIVER, halfWidth) };
}

function createPolygon(tags: OsmTags, points: string): Area {
  return { tags, outline: parsePoints(points) };
}

function createRoundedArea(tags: OsmTags, points: string): Area {
  return { tags, outline: drawLoop(parsePoints(points)) };
}

/** Ripples the outline, since no wood has a smooth edge. */
function createWood(name: string, points: string): Area {
  const getRipple = (metres: number) =>
    22 * Math.sin(metres / 61) + 9 * Math.sin(metres / 23);
  return {
    tags: { natural: 'wood', name },
    outline: drawLoop(parsePoints(points)).map(([east, north]) => [
      east + getRipple(north),
      north + getRipple(east),
    ]),
  };
}

// prettier-ignore
export const AREAS: Area[] = [
  createRiverArea({ landuse: 'grass' }, 58),
  createRiverArea({ natural: 'water', water: 'river' }, 22),
  createPolygon({ place: 'square', name: 'Piața Unirii' }, '-78,-74 68,-55 80,62 -20,72 -84,44'),
  createPolygon({ leisure: 'park', name: 'Parcul Central' }, '-600,180 -440,155 -280,150 -90,178 95,200 115,420 -100,440 -320,412 -520,400 -652,440'),
  createRoundedArea({ natural: 'water', name: 'Lacul cu Nuferi' }, '-300,228 -225,232 -182,275 -225,322 -290,300 -355,298 -405,262 -365,232'),
  createWood('Dealul Cetății', '-560,-260 -530,-420 -590,-590 -720,-740 -930,-790 -1090,-640 -1080,-440 -990,-270 -830,-215 -690,-190'),
  createPolygon({ leisure: 'park', name: 'Parcul Tineretului' }, '380,-972 500,-960 680,-900 860,-810 1010,-1070 860,-1300 560,-1320 400,-1180'),
  createRoundedArea({ leisure: 'stadium', name: 'Stadionul Municipal' }, '690,-990 775,-960 820,-1000 800,-1065 730,-1100 645,-1125 600,-1085 620,-1025'),
  createPolygon({ leisure: 'park', name: 'Ștrandul Zăvoi' }, '-1560,440 -1300,402 -1050,340 -990,560 -1250,590 -1510,645'),
  createPolygon({ natural: 'water' }, '-1340,470 -1250,455 -1242,500 -1332,515'),
  createPolygon({ landuse: 'cemetery', name: 'Cimitirul Eroilor' }, '-690,1040 -440,1030 -430,1230 -686,1230'),
  createWood('Pădurea Dumbrava', '-150,-1720 350,-1680 800,-1900 1350,-2100 1600,-2700 1150,-3300 300,-3500 -500,-3800 -1500,-3300 -2300,-2900 -2550,-2100 -2200,-1400 -1750,-1080 -1380,-1300 -1000,-1620 -600,-1640'),
  createRoundedArea({ natural: 'water', name: 'Lacul Dumbrava' }, '100,-1860 300,-1850 480,-2020 400,-2180 200,-2100 0,-2080 -30,-1930'),
  createWood('Pădurea Stejarilor', '-900,1760 -200,1800 250,2050 600,2600 300,3300 -700,3500 -1500,3900 -2500,3400 -2700,2600 -2100,2150 -1500,1980'),
  createWood('Lunca Arinului', '2150,-520 2600,-480 3200,-800 3700,-1400 3400,-1950 2800,-1700 2300,-1300 1900,-1000 1830,-680'),
  createPolygon({ landuse: 'railway' }, '-100,1430 400,1385 760,1315 790,1440 400,1510 -90,1530'),
];
