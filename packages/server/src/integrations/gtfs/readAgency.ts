import type { FeedReader } from './feedReader.js';
import { GtfsError } from './GtfsError.js';
import type { Row } from './Row.js';

function readTimeZone(row: Row): string {
  const timeZone = row.readText('agency_timezone');
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return row.rejectValue('agency_timezone', 'an IANA time zone');
  }
}

/** Returns the agencies' names, joined, and the time zone that they share. */
export async function readAgency(reader: FeedReader) {
  const names: string[] = [];
  let timeZone = '';
  await reader.readRows('agency.txt', row => {
    names.push(row.readText('agency_name'));
    const agencyTimeZone = readTimeZone(row);
    timeZone ||= agencyTimeZone;
    if (agencyTimeZone !== timeZone) {
      row.rejectValue('agency_timezone', `${timeZone} like the first agency`);
    }
  });
  if (names.length === 0) {
    throw new GtfsError({ fileName: 'agency.txt' }, 'no agency is listed');
  }
  return { timeZone, publisherName: names.join(', ') };
}
