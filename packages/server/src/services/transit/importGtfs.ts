import type { Database } from '../../db/database.js';
import {
  readGtfsFeed,
  type GtfsOptions,
} from '../../integrations/gtfs/readGtfsFeed.js';
import type { Timetable } from '../../planner/timetable/Timetable.js';
import { publishDataset } from '../city/datasets.js';
import { TIMETABLE_DATASET } from './timetableStore.js';

/** Replaces the timetable in one statement, after the whole feed has been checked. */
export async function importGtfs(
  database: Database,
  feedPath: string,
  options?: GtfsOptions
): Promise<Timetable> {
  const timetable = await readGtfsFeed(feedPath, options);
  await publishDataset(database, TIMETABLE_DATASET, timetable);
  return timetable;
}
