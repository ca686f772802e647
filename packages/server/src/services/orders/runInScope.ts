import type { ServiceContext } from '../context.js';
import type { OrderScope } from './OrderFulfilment.js';

/** Runs `operation` in one transaction, with one reading of the clock. */
export function runInScope<Result>(
  { database, clock, config }: ServiceContext,
  operation: (scope: OrderScope) => Promise<Result>
): Promise<Result> {
  return database
    .transaction()
    .execute(transaction =>
      operation({ transaction, config, now: clock.getCurrentTime() })
    );
}
