import type { z } from 'zod';
import { OperatorError } from '../errors/OperatorError.js';

export type Environment = Record<string, string | undefined>;

/** Validates `environment`; the error names every missing or invalid variable. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment
): Output {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()] as const)
      .filter(([, value]) => value)
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    const isMissing = !(name in variables) && issue.code !== 'custom';
    return isMissing ? `${name} is not set` : `${name}: ${issue.message}`;
  });
  throw new OperatorError(`Invalid configuration:\n  ${lines.join('\n  ')}`);
}
