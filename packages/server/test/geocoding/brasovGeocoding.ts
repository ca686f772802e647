import { readGtfsFeed } from '../../src/integrations/gtfs/readGtfsFeed.js';
import { readOsmFile } from '../../src/integrations/osm/readOsmFile.js';
import { extractPlaces } from '../../src/planner/places/extractPlaces.js';
import { buildPlaceIndex } from '../../src/planner/places/placeIndex.js';
import { indexTimetable } from '../../src/services/transit/timetableStore.js';
import { getReferencePath } from '../support/referenceDirectory.js';

/** Loads Brașov from the reference directory, without a database. */
export async function loadBrasovGeocoding() {
  const osm = await readOsmFile(
    getReferencePath('data/brasov/streets.osm.pbf')
  );
  const placeData = extractPlaces(osm);
  const placeIndex = buildPlaceIndex(placeData);
  const timetable = indexTimetable(
    await readGtfsFeed(getReferencePath('data/brasov/gtfs.zip'), {})
  );
  const context = {
    config: { CITY_NAME: 'Brașov' },
    placeStore: { getValue: () => placeIndex },
    timetableStore: { getValue: () => timetable },
  };
  return { placeData, context };
}
