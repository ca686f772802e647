import type { ProductionConfig } from '../../../config/productionConfig.js';
import type { PaymentGateway } from '../PaymentGateway.js';

export function createHyperswitchGateway(
  _config: ProductionConfig
): PaymentGateway {
  return {} as PaymentGateway;
}
