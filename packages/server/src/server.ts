// Production entry: reads the configuration, builds the real integrations and listens.
import { buildApp } from './app.js';
import { parseEnvironment } from './config/parseEnvironment.js';
import { productionConfigSchema } from './config/productionConfig.js';
import { createTompOperator } from './integrations/bikes/tompOperator.js';
import { createHyperswitchGateway } from './integrations/payments/hyperswitch/hyperswitchGateway.js';
import { buildMetricsApp } from './plugins/metrics.js';
import { runCommand } from './scripts/runCommand.js';
import { createServiceContext } from './services/createServiceContext.js';
import { createSubscriptionBilling } from './services/subscriptions/subscriptionBilling.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const config = parseEnvironment(productionConfigSchema, process.env);
  const paymentContext = {
    ...createServiceContext(config),
    paymentGateway: createHyperswitchGateway(config),
  };
  const { app, context } = await buildApp({
    ...paymentContext,
    subscriptionBilling: createSubscriptionBilling(paymentContext),
    bikeOperator: createTompOperator(config),
  });

  const metricsApp = buildMetricsApp(app, context.database);
  app.addHook('onClose', () => metricsApp.close());
  await startServer(app, context);
  await metricsApp.listen({
    host: config.METRICS_HOST,
    port: config.METRICS_PORT,
  });
});
