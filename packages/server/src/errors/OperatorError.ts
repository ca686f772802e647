/** A failure that the operator can fix from the message alone; printed without a stack. */
export class OperatorError extends Error {}
