// Keyset pagination, newest first, so that a page costs the same at any depth.
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from './schema.js';

const PAGE_SIZE = 20;

export interface Cursor {
  time: Date;
  id: string;
}

interface PageRequest<Row> {
  cursor?: Cursor;
  timeColumn: string;
  idColumn: string;
  getTime: (row: Row) => Date;
}

export async function fetchPage<
  Tables extends keyof Schema,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Schema, Tables, Row>,
  { cursor, timeColumn, idColumn, getTime }: PageRequest<Row>
): Promise<{ items: Row[]; nextCursor?: string }> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const remainingRows = cursor
    ? query.where(
        sql<boolean>`(${time}, ${id}) < (${cursor.time}, ${cursor.id})`
      )
    : query;
  const rows = (await remainingRows
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()) as Row[];

  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem && `${getTime(lastItem).getTime()}_${lastItem.id}`,
  };
}
