// Streams a feed's CSV files row by row.
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CsvError, Parser, type Options } from 'csv-parse';
import type { FeedFile } from './feedSource.js';
import { GtfsError } from './GtfsError.js';
import { Row } from './Row.js';

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  // The specification's own sample omits trailing blank fields.
  relax_column_count_less: true,
};

export interface FeedListeners {
  /** `fraction` is the part of the file that is read, from 0 to 1. */
  onProgress?: (fileName: string, fraction: number) => void;
  /** Reports records that are valid but left out of the timetable. */
  onWarning?: (message: string) => void;
}

type RowHandler = (row: Row) => void;

interface NumberedRecord {
  fields: string[];
  line: number;
}

/** Numbers the records, at a fraction of the cost of the parser's `info` option. */
class NumberingParser extends Parser {
  override push(fields: string[] | null): boolean {
    return super.push(fields && { fields, line: this.info.lines });
  }
}

function createRowWriter(fileName: string, handleRow: RowHandler): Writable {
  let columnIndexes: Map<string, number> | undefined;

  function handleRecord({ fields, line }: NumberedRecord) {
    if (columnIndexes) {
      handleRow(new Row(fileName, line, columnIndexes, fields));
    } else {
      columnIndexes = new Map(
        fields.map((column, index) => [column.trim(), index])
      );
    }
  }

  return new Writable({
    objectMode: true,
    write(record: NumberedRecord, _encoding, callback) {
      try {
        handleRecord(record);
      } catch (error) {
        return callback(error as Error);
      }
      callback();
    },
  });
}

/** Decodes strictly as UTF-8, which GTFS requires, and drops a byte order mark. */
async function* readText(file: FeedFile, onRead: (fraction: number) => void) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let byteCount = 0;
  for await (const chunk of (await file.openStream()) as AsyncIterable<Buffer>) {
    yield decoder.decode(chunk, { stream: true });
    byteCount += chunk.length;
    onRead(byteCount / file.byteCount);
  }
  yield decoder.decode();
}

function convertError(fileName: string, error: Error): GtfsError {
  if (error instanceof GtfsError) return error;
  const line = error instanceof CsvError ? Number(error.lines) : undefined;
  return new GtfsError({ fileName, line }, error.message);
}

export function createFeedReader(
  files: Map<string, FeedFile>,
  listeners: FeedListeners
) {
  async function readRows(fileName: string, handleRow: RowHandler) {
    const file = files.get(fileName);
    if (!file) throw new GtfsError({ fileName }, 'required file is missing');
    try {
      await pipeline(
        readText(file, fraction => listeners.onProgress?.(fileName, fraction)),
        new NumberingParser(CSV_OPTIONS),
        createRowWriter(fileName, handleRow)
      );
    } catch (error) {
      throw convertError(fileName, error as Error);
    }
  }

  return {
    readRows,
    async readOptionalRows(fileName: string, handleRow: RowHandler) {
      if (files.has(fileName)) await readRows(fileName, handleRow);
    },
    reportWarning: (message: string) => listeners.onWarning?.(message),
  };
}

export type FeedReader = ReturnType<typeof createFeedReader>;
