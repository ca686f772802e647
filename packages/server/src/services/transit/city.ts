import type { Config } from '../../config/config.js';
import type { TimetableStore } from './timetableStore.js';

const STREET_DATA_ATTRIBUTION = '© OpenStreetMap contributors';

/** `centre` and `bounds` are null until a timetable is imported. */
export function getCity(context: {
  config: Config;
  timetableStore: TimetableStore;
}) {
  const imported = context.timetableStore.getValue();
  const publisherNames = imported ? [imported.timetable.publisherName] : [];
  return {
    name: context.config.CITY_NAME,
    timeZone: imported?.timetable.timeZone ?? context.config.CITY_TIME_ZONE,
    centre: imported?.serviceArea.centre ?? null,
    bounds: imported?.serviceArea.bounds ?? null,
    attributions: [...publisherNames, STREET_DATA_ATTRIBUTION],
  };
}
