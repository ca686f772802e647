// Catmull-Rom curves through hand-placed points.
import { getDistance, listSegments, type Point } from './planeGeometry.js';

const CURVE_STEP_METRES = 25;

type ControlPoints = [before: Point, from: Point, to: Point, after: Point];

function interpolatePoint(controls: ControlPoints, fraction: number): Point {
  const [before, from, to, after] = controls;
  const interpolateAxis = (axis: 0 | 1) => {
    const startSlope = (to[axis] - before[axis]) / 2;
    const endSlope = (after[axis] - from[axis]) / 2;
    const span = to[axis] - from[axis];
    return (
      from[axis] +
      startSlope * fraction +
      (3 * span - 2 * startSlope - endSlope) * fraction ** 2 +
      (startSlope + endSlope - 2 * span) * fraction ** 3
    );
  };
  return [interpolateAxis(0), interpolateAxis(1)];
}

/** Reads `east,north` pairs that are separated by spaces. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map(pair => {
    const [east, north] = pair.split(',');
    return [Number(east), Number(north)];
  });
}

export function drawCurve(points: Point[]): Point[] {
  const curve = listSegments(points).flatMap(({ from, to }, index) => {
    const before = points[index - 1] ?? from;
    const after = points[index + 2] ?? to;
    const stepCount = Math.ceil(getDistance(from, to) / CURVE_STEP_METRES) + 2;
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoint([before, from, to, after], step / stepCount)
    );
  });
  return [...curve, ...points.slice(-1)];
}

export function drawLoop(points: Point[]): Point[] {
  return drawCurve([...points, ...points.slice(0, 1)]).slice(0, -1);
}
