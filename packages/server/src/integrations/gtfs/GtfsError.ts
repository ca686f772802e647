import { OperatorError } from '../../errors/OperatorError.js';

/** A defect in a feed, as `stops.txt line 12: cause`. */
export class GtfsError extends OperatorError {
  constructor(location: { fileName: string; line?: number }, cause: string) {
    const { fileName, line } = location;
    super(`${line ? `${fileName} line ${line}` : fileName}: ${cause}`);
  }
}
