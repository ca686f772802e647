// Condenses a path into the instructions that a person would give.
import {
  calculateDistanceMetres,
  type Coordinates,
} from '../geometry/distance.js';
import { calculateBearing, calculateTurnAngle } from './bearing.js';
import type { PathSection } from './pathSections.js';
import {
  COMPASS_DIRECTIONS,
  type Maneuver,
  type StreetStep,
} from './StreetStep.js';

const MIN_NAMED_STEP_METRES = 30;
/** Longer than a crossing or a passage through a roundabout. */
const MIN_UNNAMED_STEP_METRES = 55;
/** Bearings are taken over this distance, so that a kerb's curve is no turn. */
const BEARING_SAMPLE_METRES = 30;
const SLIGHT_TURN_DEGREES = 25;
const TURN_DEGREES = 55;
const SHARP_TURN_DEGREES = 135;

function getInitialBearing(points: Coordinates[]): number {
  const start = points[0]!;
  const sample = points.find(
    point => calculateDistanceMetres(start, point) >= BEARING_SAMPLE_METRES
  );
  return calculateBearing(start, sample ?? points.at(-1)!);
}

function measureTurn(previous: PathSection, next: PathSection): number {
  const finalBearing =
    (getInitialBearing(previous.points.toReversed()) + 180) % 360;
  return calculateTurnAngle(finalBearing, getInitialBearing(next.points));
}

function classifyTurn(angle: number): Maneuver {
  const side = angle > 0 ? 'right' : 'left';
  if (Math.abs(angle) < SLIGHT_TURN_DEGREES) return 'straight';
  if (Math.abs(angle) < TURN_DEGREES) return `slight_${side}`;
  return Math.abs(angle) < SHARP_TURN_DEGREES ? side : `sharp_${side}`;
}

function isSameWay(previous: PathSection, next: PathSection): boolean {
  if (previous.streetName !== next.streetName) return false;
  if (next.streetName !== null) return true;
  return (
    previous.wayKind === next.wayKind &&
    Math.abs(measureTurn(previous, next)) < TURN_DEGREES
  );
}

/** A staircase always gets an instruction, as not everyone can take it. */
function isNegligible(section: PathSection): boolean {
  const minMetres = section.streetName
    ? MIN_NAMED_STEP_METRES
    : MIN_UNNAMED_STEP_METRES;
  return section.metres < minMetres && section.wayKind !== 'steps';
}

function mergeSections(
  sections: PathSection[],
  shouldMerge: (previous: PathSection, next: PathSection) => boolean
): PathSection[] {
  const merged: PathSection[] = [];
  for (const section of sections) {
    const previous = merged.at(-1);
    if (previous && shouldMerge(previous, section)) {
      const takesNextName =
        isNegligible(previous) &&
        (!isNegligible(section) || section.metres > previous.metres);
      merged[merged.length - 1] = {
        ...(takesNextName ? section : previous),
        points: previous.points.concat(section.points),
        metres: previous.metres + section.metres,
      };
    } else {
      merged.push(section);
    }
  }
  return merged;
}

export function buildSteps(sections: PathSection[]): StreetStep[] {
  const ways = mergeSections(
    sections.filter(section => section.metres >= 1),
    isSameWay
  );
  const notableWays = mergeSections(
    ways,
    (previous, next) =>
      isNegligible(previous) || isNegligible(next) || isSameWay(previous, next)
  );
  return notableWays.map((way, index) => {
    const previous = notableWays[index - 1];
    const sector = Math.round(getInitialBearing(way.points) / 45);
    return {
      maneuver: previous ? classifyTurn(measureTurn(previous, way)) : 'depart',
      heading: COMPASS_DIRECTIONS[sector % COMPASS_DIRECTIONS.length]!,
      streetName: way.streetName,
      wayKind: way.wayKind,
      distanceMetres: Math.round(way.metres),
    };
  });
}
