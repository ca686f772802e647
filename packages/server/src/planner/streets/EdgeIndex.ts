import Flatbush from 'flatbush';
import type { Coordinates } from '../geometry/distance.js';
import { calculateSearchBox } from '../geometry/PointIndex.js';
import {
  calculateLengthMetres,
  projectOntoPolyline,
  slicePoints,
  type Projection,
} from '../geometry/polyline.js';
import type { StreetGraph } from './StreetGraph.js';

/** A position on an edge. */
export interface Snap extends Omit<Projection, 'segmentFraction'> {
  edge: number;
  /** The share of the edge's length that lies before the position. */
  fraction: number;
}

/** A spatial index of a graph's edges. */
export class EdgeIndex {
  private readonly tree: Flatbush;

  constructor(private readonly graph: StreetGraph) {
    const { pointOffsets, edgeMetres } = graph;
    this.tree = new Flatbush(edgeMetres.length);
    for (const edge of edgeMetres.keys()) {
      const lats = graph.lats.subarray(
        pointOffsets[edge],
        pointOffsets[edge + 1]
      );
      const lons = graph.lons.subarray(
        pointOffsets[edge],
        pointOffsets[edge + 1]
      );
      this.tree.add(
        Math.min(...lons),
        Math.min(...lats),
        Math.max(...lons),
        Math.max(...lats)
      );
    }
    this.tree.finish();
  }

  /** Returns the nearest position on an accepted edge within `maxGapMetres`. */
  snapPoint(
    point: Coordinates,
    maxGapMetres: number,
    isAccepted: (edge: number) => boolean
  ): Snap | undefined {
    const box = calculateSearchBox(point, maxGapMetres);
    let nearest: Snap | undefined;
    for (const edge of this.tree.search(...box, isAccepted)) {
      const projection = projectOntoPolyline(this.graph, edge, point);
      if (projection.gapMetres < (nearest?.gapMetres ?? maxGapMetres)) {
        nearest = this.createSnap(edge, projection);
      }
    }
    return nearest;
  }

  private createSnap(edge: number, projection: Projection): Snap {
    const { graph } = this;
    const { lat, lon, pointIndex, gapMetres } = projection;
    const offsetMetres = calculateLengthMetres([
      ...slicePoints(graph, graph.pointOffsets[edge]!, pointIndex + 1),
      projection,
    ]);
    // Edge lengths are single precision; the edge's end must give exactly 1.
    const fraction =
      offsetMetres > 0
        ? Math.min(1, Math.fround(offsetMetres) / graph.edgeMetres[edge]!)
        : 0;
    return { lat, lon, pointIndex, gapMetres, edge, fraction };
  }
}
