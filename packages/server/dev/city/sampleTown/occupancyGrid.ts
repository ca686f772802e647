// A raster of the land that is already taken.
import { listSegments, type Point } from './planeGeometry.js';

const CELL_METRES = 2;
const HALF_EXTENT_METRES = 2600;
const ROW_LENGTH = (2 * HALF_EXTENT_METRES) / CELL_METRES;

function toCell(metres: number): number {
  const cell = Math.round((metres + HALF_EXTENT_METRES) / CELL_METRES);
  return Math.min(Math.max(cell, 0), ROW_LENGTH - 1);
}

/** Returns the cell ranges that the polygon covers, row by row. */
function listCellRanges(outline: Point[]): [start: number, end: number][] {
  const edges = listSegments([...outline, ...outline.slice(0, 1)]);
  const rows = outline.map(([, north]) => toCell(north));
  const lastRow = Math.max(...rows);
  const ranges: [number, number][] = [];

  for (let row = Math.min(...rows); row <= lastRow; row++) {
    const north = row * CELL_METRES - HALF_EXTENT_METRES;
    const cells = edges
      .filter(({ from, to }) => from[1] > north !== to[1] > north)
      .map(({ from, to }) => {
        const fraction = (north - from[1]) / (to[1] - from[1]);
        const east = from[0] + fraction * (to[0] - from[0]);
        return row * ROW_LENGTH + toCell(east);
      })
      .sort((left, right) => left - right);
    cells.forEach((cell, index) => {
      if (index % 2 === 0) ranges.push([cell, cells[index + 1] ?? cell]);
    });
  }
  return ranges;
}

export function createOccupancyGrid() {
  const cells = new Uint8Array(ROW_LENGTH * ROW_LENGTH);
  return {
    isPointFree: ([east, north]: Point) =>
      cells[toCell(north) * ROW_LENGTH + toCell(east)] === 0,
    isPolygonFree: (outline: Point[]) =>
      listCellRanges(outline).every(
        ([start, end]) => !cells.subarray(start, end).includes(1)
      ),
    occupyPolygon(outline: Point[]) {
      for (const [start, end] of listCellRanges(outline)) {
        cells.fill(1, start, end);
      }
    },
  };
}

export type OccupancyGrid = ReturnType<typeof createOccupancyGrid>;
