import type { AppContext } from '../../appContext.js';
import type { Api } from '../Api.js';
import { registerCardSetupRoutes } from './cardSetups.js';
import { registerInspectionRoutes } from './inspection.js';
import { registerOrderRoutes } from './orders.js';
import { registerPaymentMethodRoutes } from './paymentMethods.js';
import { registerPaymentPages } from './paymentPages.js';
import { registerProductRoutes } from './products.js';
import { registerReceiptRoutes } from './receipts.js';
import { registerSubscriptionRoutes } from './subscriptions.js';
import { registerTicketRoutes } from './tickets.js';
import { registerWebhookRoute } from './webhooks.js';

export function registerSalesRoutes(api: Api, context: AppContext): void {
  registerProductRoutes(api, context);
  registerOrderRoutes(api, context);
  registerReceiptRoutes(api, context);
  registerTicketRoutes(api, context);
  registerSubscriptionRoutes(api, context);
  registerPaymentMethodRoutes(api, context);
  registerCardSetupRoutes(api, context);
  registerPaymentPages(api, context);
  registerInspectionRoutes(api, context);
  api.register((scope: Api, _options, done) => {
    registerWebhookRoute(scope, context);
    done();
  });
}
