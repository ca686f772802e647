import {
  GatewayOutcomeUnknownError,
  GatewayUnavailableError,
} from '../../src/integrations/payments/gatewayErrors.js';

export const GATEWAY_MODES = [
  'normal',
  // Connections are refused.
  'down',
  // Calls time out, before or after they take effect.
  'lose_requests',
  'lose_responses',
  // Payments stay `processing`, and cannot be cancelled, until the mode changes.
  'hold_payments',
  'drop_webhooks',
  'fail_refunds',
] as const;

export type GatewayMode = (typeof GATEWAY_MODES)[number];

export function createFaultModes() {
  let defaultMode: GatewayMode = 'normal';
  const customerModes = new Map<string | undefined, GatewayMode>();

  function getMode(customerRef?: string): GatewayMode {
    return customerModes.get(customerRef) ?? defaultMode;
  }

  function setMode(mode: GatewayMode, customerRef?: string): void {
    if (customerRef) customerModes.set(customerRef, mode);
    else defaultMode = mode;
  }

  function runOperation<Result>(mode: GatewayMode, operation: () => Result) {
    if (mode === 'down') {
      throw new GatewayUnavailableError('The fake gateway is down');
    }
    if (mode !== 'lose_requests') {
      const result = operation();
      if (mode !== 'lose_responses') return result;
    }
    throw new GatewayOutcomeUnknownError(`Timeout in mode ${mode}`);
  }

  /** Runs `operation` as a network call that is subject to the customer's mode. */
  function handleCall<Result>(
    customerRef: string | undefined,
    operation: () => Result
  ): Promise<Result> {
    return new Promise(resolve => {
      resolve(runOperation(getMode(customerRef), operation));
    });
  }

  return { getMode, setMode, handleCall };
}

export type FaultModes = ReturnType<typeof createFaultModes>;
