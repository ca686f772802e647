import type { GatewayEvent } from '../../src/integrations/payments/PaymentGateway.js';
import type { FaultModes } from './faultModes.js';

/** What the parts of the fake gateway share. */
export interface GatewayEnvironment extends FaultModes {
  /** Where `registerGatewayPages` is mounted. */
  pagesUrl: string;
  queueEvent: (customerRef: string, event: GatewayEvent) => void;
}
