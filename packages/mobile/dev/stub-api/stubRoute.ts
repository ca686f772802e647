import type { IncomingHttpHeaders } from 'node:http';
import { MINUTE_MS } from '../../src/helpers/time';
import type { ErrorCode } from '../../src/services/generated';

/** The shape of the generated `…Data` types. */
interface RequestData {
  body?: unknown;
  path?: unknown;
}

export interface StubRequest<Data extends RequestData = RequestData> {
  body: Data['body'];
  path: Data['path'];
  query: Record<string, string | undefined>;
  headers: IncomingHttpHeaders;
}

export interface StubRoute {
  pattern: RegExp;
  handleRequest: (request: StubRequest) => unknown;
}

export class StubRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string
  ) {
    super(message);
  }
}

/** `template` is a method and an OpenAPI path, such as `GET /tickets/{id}`. */
export function defineRoute<
  Response,
  Data extends RequestData = { path: { id: string } },
>(
  template: string,
  handleRequest: (request: StubRequest<Data>) => Response
): StubRoute {
  const pattern = new RegExp(
    `^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`
  );
  return {
    pattern,
    handleRequest: handleRequest as StubRoute['handleRequest'],
  };
}

export function getItem<Item, Key extends keyof Item>(
  items: Item[],
  key: Key,
  value: Item[Key] | undefined
): Item {
  const item = items.find(candidate => candidate[key] === value);
  if (item) return item;
  throw new StubRefusal(
    404,
    'not_found',
    `No item has ${String(key)} ${String(value)}`
  );
}

export function filterByName<Item extends { name: string }>(
  items: Item[],
  query = ''
): Item[] {
  const foldText = (text: string) =>
    text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return items.filter(({ name }) => foldText(name).includes(foldText(query)));
}

/** Returns the ISO 8601 instant `minutes` after `origin`, by default now. */
export function getInstant(minutes = 0, origin?: string): string {
  const originMs = origin ? Date.parse(origin) : Date.now();
  return new Date(originMs + minutes * MINUTE_MS).toISOString();
}
