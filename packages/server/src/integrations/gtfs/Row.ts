import type { Coordinates } from '../../planner/geometry/distance.js';
import { parseServiceDay } from '../../planner/timetable/serviceDays.js';
import { GtfsError } from './GtfsError.js';
import { parseGtfsTime } from './parseGtfsTime.js';

/**
 * One record of a feed's file. A `read` method throws when the field is blank
 * or invalid, naming the file, line, column and value.
 */
export class Row {
  constructor(
    readonly fileName: string,
    readonly line: number,
    private readonly columnIndexes: Map<string, number>,
    private readonly fields: string[]
  ) {}

  /** Returns '' for a blank field or an absent column. */
  getText(column: string): string {
    const index = this.columnIndexes.get(column);
    return index === undefined ? '' : (this.fields[index] ?? '').trim();
  }

  hasValue(column: string): boolean {
    return this.getText(column) !== '';
  }

  rejectValue(column: string, expected: string): never {
    if (!this.columnIndexes.has(column)) {
      const header = JSON.stringify([...this.columnIndexes.keys()].join());
      throw new GtfsError(
        this,
        `column ${column} is missing from the comma-separated header ${header}`
      );
    }
    const actual = JSON.stringify(this.getText(column));
    throw new GtfsError(this, `${column} is ${actual}, expected ${expected}`);
  }

  readText(column: string): string {
    return this.getText(column) || this.rejectValue(column, 'a value');
  }

  readMatch(column: string, pattern: RegExp, expected: string): string {
    const text = this.getText(column);
    return pattern.test(text) ? text : this.rejectValue(column, expected);
  }

  readInteger(column: string): number {
    return Number(
      this.readMatch(column, /^\d{1,9}$/, 'a non-negative integer')
    );
  }

  readSeconds(column: string): number {
    return (
      parseGtfsTime(this.getText(column)) ??
      this.rejectValue(column, 'a time as HH:MM:SS')
    );
  }

  readServiceDay(column: string): number {
    const expected = 'a date as YYYYMMDD';
    const text = this.readMatch(column, /^\d{8}$/, expected);
    try {
      return parseServiceDay(text);
    } catch {
      return this.rejectValue(column, expected);
    }
  }

  readCoordinates(latColumn: string, lonColumn: string): Coordinates {
    return {
      lat: this.readDegrees(latColumn, 90),
      lon: this.readDegrees(lonColumn, 180),
    };
  }

  /** Looks the field up in `values`, whose key '' stands for a blank field. */
  readEnum<Value>(column: string, values: Map<string, Value>): Value {
    return (
      values.get(this.getText(column)) ??
      this.rejectValue(
        column,
        `one of ${[...values.keys()].filter(Boolean).join(', ')}`
      )
    );
  }

  /** Resolves a foreign key into the records of `fileName`. */
  readReference<Value>(
    column: string,
    records: Map<string, Value>,
    fileName: string
  ): Value {
    return (
      records.get(this.getText(column)) ??
      this.rejectValue(column, `an id from ${fileName}`)
    );
  }

  readUniqueId(column: string, records: Map<string, unknown>): string {
    const id = this.readText(column);
    return records.has(id) ? this.rejectValue(column, 'a unique id') : id;
  }

  private readDegrees(column: string, limit: number): number {
    const degrees = Number(this.readText(column));
    return Math.abs(degrees) <= limit
      ? degrees
      : this.rejectValue(column, `a number from -${limit} to ${limit}`);
  }
}
