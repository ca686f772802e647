import { parseArgs } from 'node:util';
import { OperatorError } from '../errors/OperatorError.js';
import {
  formatServiceDay,
  getServiceDay,
} from '../planner/timetable/serviceDays.js';
import type { Timetable } from '../planner/timetable/Timetable.js';
import { importGtfs } from '../services/transit/importGtfs.js';
import { resolveInputPath } from './resolveInputPath.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE =
  'npm run import:gtfs -- <zip or directory> [--exclude-routes <regular expression>]';
const PROGRESS_STEP_PERCENT = 25;

function parseArguments() {
  try {
    const { values, positionals } = parseArgs({
      options: { 'exclude-routes': { type: 'string' } },
      allowPositionals: true,
    });
    const pattern = values['exclude-routes'];
    return {
      pathArgument: positionals.length === 1 ? positionals[0] : undefined,
      excludedRoutePattern: pattern ? new RegExp(pattern) : undefined,
    };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\nUsage: ${USAGE}`);
  }
}

function createProgressPrinter() {
  let lastMessage = '';
  return (fileName: string, fraction: number) => {
    const stepCount = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT);
    const message = `${fileName}: ${stepCount * PROGRESS_STEP_PERCENT}%`;
    if (stepCount > 0 && message !== lastMessage) console.log(message);
    lastMessage = message;
  };
}

function printSummary(timetable: Timetable) {
  const { stops, routes, trips, firstServiceDay, lastServiceDay } = timetable;
  console.log(
    `Imported ${stops.length} stops, ${routes.length} routes and ${trips.ids.length} trips, from ${formatServiceDay(firstServiceDay)} to ${formatServiceDay(lastServiceDay)}`
  );
  const today = getServiceDay(timetable.timeZone, Date.now());
  if (today < firstServiceDay || today > lastServiceDay) {
    console.warn('Today is outside this period, so riders see no departures');
  }
}

await runDatabaseCommand(async database => {
  const { pathArgument, excludedRoutePattern } = parseArguments();
  const feedPath = resolveInputPath(pathArgument, USAGE);
  const timetable = await importGtfs(database, feedPath, {
    excludedRoutePattern,
    onProgress: createProgressPrinter(),
    onWarning: console.warn,
  });
  printSummary(timetable);
});
