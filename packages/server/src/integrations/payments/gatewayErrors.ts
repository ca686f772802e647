/** The request certainly had no effect: it was not sent, or it was refused unprocessed. */
export class GatewayUnavailableError extends Error {}

/** The request may have been processed: a timeout, a lost connection or a 5xx response. */
export class GatewayOutcomeUnknownError extends Error {}

export class InvalidWebhookError extends Error {}
