import type { Service } from '../../planner/timetable/Timetable.js';
import type { FeedReader } from './feedReader.js';
import type { Row } from './Row.js';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const IS_ACTIVE_BY_WEEKDAY_FLAG = new Map([
  ['0', false],
  ['1', true],
]);

const IS_ACTIVE_BY_EXCEPTION_TYPE = new Map([
  ['1', true],
  ['2', false],
]);

function readWeeklyService(row: Row): Service {
  const startDay = row.readServiceDay('start_date');
  const endDay = row.readServiceDay('end_date');
  if (endDay < startDay) row.rejectValue('end_date', 'start_date or later');
  const weekdays = WEEKDAY_COLUMNS.map(column =>
    row.readEnum(column, IS_ACTIVE_BY_WEEKDAY_FLAG)
  );
  return { weekdays, startDay, endDay, exceptions: new Map() };
}

function createEmptyService(): Service {
  return { weekdays: [], startDay: 0, endDay: 0, exceptions: new Map() };
}

/** Either calendar file is enough to define a service. */
export async function readServices(reader: FeedReader) {
  const services = new Map<string, Service>();

  await reader.readOptionalRows('calendar.txt', row => {
    services.set(
      row.readUniqueId('service_id', services),
      readWeeklyService(row)
    );
  });
  await reader.readOptionalRows('calendar_dates.txt', row => {
    const id = row.readText('service_id');
    const service = services.get(id) ?? createEmptyService();
    service.exceptions.set(
      row.readServiceDay('date'),
      row.readEnum('exception_type', IS_ACTIVE_BY_EXCEPTION_TYPE)
    );
    services.set(id, service);
  });

  return {
    services: [...services.values()],
    serviceIndexes: new Map(
      [...services.keys()].map((id, index) => [id, index])
    ),
  };
}
