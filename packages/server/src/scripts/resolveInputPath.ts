import { existsSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../errors/OperatorError.js';

/** Resolves a path argument against the directory where npm was invoked. */
export function resolveInputPath(
  argument: string | undefined,
  usage: string
): string {
  if (!argument) throw new OperatorError(`Usage: ${usage}`);
  const inputPath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(inputPath)) {
    throw new OperatorError(`Input path ${inputPath} does not exist`);
  }
  return inputPath;
}
