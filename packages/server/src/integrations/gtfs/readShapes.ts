import type { Coordinates } from '../../planner/geometry/distance.js';
import { getOrCompute } from '../../planner/getOrCompute.js';
import type { FeedReader } from './feedReader.js';

interface ShapePoint extends Coordinates {
  sequence: number;
}

export async function readShapes(reader: FeedReader) {
  const shapes = new Map<string, ShapePoint[]>();
  await reader.readOptionalRows('shapes.txt', row => {
    const id = row.readText('shape_id');
    const { lat, lon } = row.readCoordinates('shape_pt_lat', 'shape_pt_lon');
    const points = getOrCompute(shapes, id, () => []);
    points.push({ lat, lon, sequence: row.readInteger('shape_pt_sequence') });
  });

  if (shapes.size === 0) {
    reader.reportWarning(
      'shapes.txt: no shapes, so routes are drawn straight between stops'
    );
  }
  for (const points of shapes.values()) {
    points.sort((left, right) => left.sequence - right.sequence);
  }
  return {
    shapes: [...shapes.values()],
    shapeIndexes: new Map([...shapes.keys()].map((id, index) => [id, index])),
  };
}
