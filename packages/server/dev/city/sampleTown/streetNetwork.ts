// The town's streets, with a spatial index of their segments.
import {
  findCrossing,
  getDistance,
  listSegments,
  type Point,
  type Segment,
} from './planeGeometry.js';

const CELL_METRES = 60;
const MAX_SEGMENT_METRES = 40;

export interface Street {
  highway: string;
  name: string | undefined;
  points: Point[];
}

interface StreetSegment extends Segment {
  street: Street;
}

export function isMainRoad({ highway }: Street): boolean {
  return highway === 'primary' || highway === 'secondary';
}

function toCell(metres: number): number {
  return Math.floor(metres / CELL_METRES);
}

function getCellKey(column: number, row: number): number {
  return column * 1000 + row;
}

export function createStreetNetwork() {
  const streets: Street[] = [];
  const cells = new Map<number, StreetSegment[]>();

  function addStreet(street: Street) {
    streets.push(street);
    for (const { from, to } of listSegments(street.points)) {
      const key = getCellKey(toCell(from[0]), toCell(from[1]));
      cells.set(key, [...(cells.get(key) ?? []), { from, to, street }]);
    }
  }

  /** Returns the segments that start within `radius` metres of `point`. */
  function listSegmentsNear(point: Point, radius: number): StreetSegment[] {
    const [east, north] = point;
    const segments: StreetSegment[] = [];
    for (let x = toCell(east - radius); x <= toCell(east + radius); x++) {
      for (let y = toCell(north - radius); y <= toCell(north + radius); y++) {
        segments.push(...(cells.get(getCellKey(x, y)) ?? []));
      }
    }
    return segments.filter(({ from }) => getDistance(from, point) <= radius);
  }

  /** Returns the segments that `segment` meets, nearest to its start first. */
  function listCrossings(segment: Segment) {
    const length = getDistance(segment.from, segment.to);
    return listSegmentsNear(segment.from, length + MAX_SEGMENT_METRES)
      .flatMap(other => {
        const point = findCrossing(segment, other);
        if (!point) return [];
        const distance = getDistance(segment.from, point);
        return [{ ...other, point, distance }];
      })
      .sort((left, right) => left.distance - right.distance);
  }

  return { streets, addStreet, listSegmentsNear, listCrossings };
}

export type StreetNetwork = ReturnType<typeof createStreetNetwork>;
