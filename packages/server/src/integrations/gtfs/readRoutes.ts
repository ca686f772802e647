import { NO_INDEX, type Route } from '../../planner/timetable/Timetable.js';
import type { FeedReader } from './feedReader.js';
import type { Row } from './Row.js';
import { getVehicleType } from './vehicleTypes.js';

const COLOUR_COLUMNS = ['route_color', 'route_text_color'];

/** An invalid colour reads as none: it is common, and no reason to refuse a feed. */
function readColour(row: Row, column: string): string | null {
  const digits = row.getText(column).toUpperCase();
  return /^[\dA-F]{6}$/.test(digits) ? `#${digits}` : null;
}

function countInvalidColours(row: Row): number {
  return COLOUR_COLUMNS.filter(
    column => row.hasValue(column) && readColour(row, column) === null
  ).length;
}

function readRoute(row: Row, id: string): Route {
  const type = row.readInteger('route_type');
  return {
    id,
    agencyId: row.getText('agency_id') || null,
    type,
    line: {
      name: row.getText('route_short_name') || row.readText('route_long_name'),
      vehicleType: getVehicleType(type),
      colour: readColour(row, 'route_color'),
      textColour: readColour(row, 'route_text_color'),
    },
  };
}

/** A route whose line name matches `excludedPattern` gets the index NO_INDEX. */
export async function readRoutes(reader: FeedReader, excludedPattern?: RegExp) {
  const routes: Route[] = [];
  const routeIndexes = new Map<string, number>();
  let invalidColourCount = 0;
  await reader.readRows('routes.txt', row => {
    const route = readRoute(row, row.readUniqueId('route_id', routeIndexes));
    invalidColourCount += countInvalidColours(row);
    if (excludedPattern?.test(route.line.name)) {
      routeIndexes.set(route.id, NO_INDEX);
    } else {
      routeIndexes.set(route.id, routes.length);
      routes.push(route);
    }
  });

  if (invalidColourCount > 0) {
    reader.reportWarning(
      `routes.txt: colours that are not six hex digits are left out (${invalidColourCount})`
    );
  }
  if (excludedPattern) {
    reader.reportWarning(
      `routes.txt: ${routeIndexes.size - routes.length} of ${routeIndexes.size} routes match ${excludedPattern} and are left out`
    );
  }
  return { routes, routeIndexes };
}
