import { describe, expect, it } from 'vitest';
import { parseStations } from '../../src/integrations/bikes/gbfsStations.js';

const INFORMATION = { station_id: '7', name: 'Teatru', lat: 45.6, lon: 25.5 };

const STATUS = {
  station_id: '7',
  num_bikes_available: 4,
  num_docks_available: 6,
  is_installed: true,
  is_renting: true,
  is_returning: true,
  last_reported: 1_799_650_800,
};

function parseRows(informationRows: object[], statusRows: object[]) {
  return parseStations({ stations: informationRows }, { stations: statusRows });
}

describe('parseStations', () => {
  it('joins version 2 rows', () => {
    expect(parseRows([INFORMATION], [STATUS])).toEqual([
      {
        stationId: '7',
        name: 'Teatru',
        lat: 45.6,
        lon: 25.5,
        capacity: 10,
        bikesAvailable: 4,
        docksAvailable: 6,
        isRenting: true,
        isReturning: true,
        lastReported: new Date('2027-01-11T07:00:00Z'),
      },
    ]);
  });

  it('prefers the Romanian name of a version 3 row', () => {
    const name = [
      { language: 'en', text: 'Theatre' },
      { language: 'ro-RO', text: 'Teatru' },
    ];

    expect(parseRows([{ ...INFORMATION, name }], [STATUS])[0]?.name).toBe(
      'Teatru'
    );
  });

  it('keeps a station without a status row as closed', () => {
    expect(parseRows([INFORMATION], [])).toMatchObject([
      {
        bikesAvailable: 0,
        isRenting: false,
        isReturning: false,
        lastReported: null,
      },
    ]);
  });

  it('ignores a status row without a station', () => {
    expect(parseRows([], [STATUS])).toEqual([]);
  });

  it('reads numeric ids and flags', () => {
    const status = { ...STATUS, station_id: 7, is_renting: 0, is_returning: 1 };

    expect(parseRows([INFORMATION], [status])).toMatchObject([
      { isRenting: false, isReturning: true },
    ]);
  });

  it('closes a station that is not installed', () => {
    const status = { ...STATUS, is_installed: false };

    expect(parseRows([INFORMATION], [status])).toMatchObject([
      { isRenting: false, isReturning: false },
    ]);
  });

  it('derives a missing dock count from the capacity', () => {
    const information = { ...INFORMATION, capacity: 12 };
    const status = { ...STATUS, num_docks_available: undefined };

    expect(parseRows([information], [status])[0]?.docksAvailable).toBe(8);
  });

  it('drops a report time that is out of range', () => {
    const status = { ...STATUS, last_reported: 1e15 };

    expect(parseRows([INFORMATION], [status])[0]?.lastReported).toBeNull();
  });

  it('skips an invalid row', () => {
    const invalidRow = { ...INFORMATION, station_id: '8', lat: 200 };

    expect(parseRows([invalidRow, INFORMATION], [STATUS])).toMatchObject([
      { stationId: '7' },
    ]);
  });

  it('rejects a file whose rows are all invalid', () => {
    expect(() => parseRows([INFORMATION], [{ station_id: '7' }])).toThrow(
      'All 1 rows of GBFS feed station_status are invalid'
    );
  });
});
