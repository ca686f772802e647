// Dev entry: the real application and job worker, with stand-ins and seed data.
import { buildApp } from '../src/app.js';
import { configSchema } from '../src/config/config.js';
import { parseEnvironment } from '../src/config/parseEnvironment.js';
import { createTompOperator } from '../src/integrations/bikes/tompOperator.js';
import { runCommand } from '../src/scripts/runCommand.js';
import { createServiceContext } from '../src/services/createServiceContext.js';
import { startServer } from '../src/startServer.js';
import {
  getDevelopmentDatabaseUrl,
  prepareDatabase,
} from '../test/support/databases.js';
import { createEnvironment } from '../test/support/environment.js';
import {
  accountsModule,
  describeTestAccount,
  TEST_ACCOUNTS,
} from './accountsModule.js';
import { createBikesModule } from './bikes/bikesModule.js';
import { prepareCity } from './city/prepareCity.js';
import { registerDevRoutes } from './controlPage.js';
import { createMailboxModule } from './mailbox/mailboxModule.js';
import { startSmtpCatcher } from './mailbox/smtpCatcher.js';
import { createMapModule } from './map/mapModule.js';
import { createParkingModule } from './parking/parkingModule.js';
import { createDevPayments } from './payments/paymentsModule.js';
import { PREVIEW_URL } from './previewUrl.js';
import { createStreetsModule } from './streets/streetsModule.js';
import { createTransitModule } from './transit/transitModule.js';

function readDevConfig(cityName: string, smtpUrl: string) {
  const port = process.env.PORT ?? '3000';
  const localUrl = `http://localhost:${port}`;
  return parseEnvironment(configSchema, {
    ...createEnvironment(localUrl, getDevelopmentDatabaseUrl()),
    HOST: 'localhost',
    CITY_NAME: cityName,
    SMTP_URL: smtpUrl,
    GTFS_REALTIME_TRIP_UPDATES_URL: `${localUrl}/dev/transit/trip-updates.pb`,
    GTFS_REALTIME_ALERTS_URL: `${localUrl}/dev/transit/alerts.pb`,
    BIKE_GBFS_URL: `${localUrl}/dev/bikes/gbfs/gbfs.json`,
    ...process.env,
  });
}

function printInstructions(publicUrl: string) {
  const lines = [
    'Drumo is running.',
    `  App preview   ${PREVIEW_URL}`,
    `  API           ${publicUrl}`,
    `  Dev controls  ${publicUrl}/dev`,
    'Test logins:',
    ...TEST_ACCOUNTS.map(account => `  ${describeTestAccount(account)}`),
  ];
  console.log(lines.join('\n'));
}

await runCommand(async () => {
  await prepareDatabase(getDevelopmentDatabaseUrl());
  const city = await prepareCity();
  const smtpCatcher = await startSmtpCatcher();
  const config = readDevConfig(city.name, smtpCatcher.url);
  const serviceContext = createServiceContext(config);
  const payments = createDevPayments(serviceContext);
  const { app, context } = await buildApp({
    ...serviceContext,
    paymentGateway: payments.paymentGateway,
    subscriptionBilling: payments.subscriptionBilling,
    bikeOperator: createTompOperator(config),
  });

  const modules = [
    accountsModule,
    createMailboxModule(smtpCatcher.caughtMails),
    payments.module,
    createTransitModule(city),
    createStreetsModule(city),
    createMapModule(city),
    createBikesModule(),
    createParkingModule(city),
  ];
  for (const module of modules) await module.seedData?.(context);
  await app.register(api => registerDevRoutes(api, context, modules), {
    prefix: '/dev',
  });

  await startServer(app, context);
  printInstructions(config.PUBLIC_URL);
});
