import { MINUTE_MS } from '../../../src/helpers/time.js';
import { BIKE_CALLBACK_API_KEY } from '../../support/bikeDependencies.js';
import { BIKE_ID } from '../../support/bikeSimulator.js';
import { settlePayments } from '../../support/payments.js';
import type { Resource, Scenario } from './Scenario.js';

/** The default card declines, so the ride ends unpaid and `paymentMethodId` pays for it. */
export async function callRideRoutes(
  { callRoute, server, operator }: Scenario,
  paymentMethodId: string
) {
  const stationId = 'theatre';
  const { id } = await callRoute<Resource>('POST /bikes/rides', {
    body: {
      bikeId: BIKE_ID,
      stationId,
      expectedTariff: { unlockFeeMinor: 200, ratePerMinuteMinor: 20 },
    },
  });
  await server.runDueJobs();
  server.clock.advanceTime(10 * MINUTE_MS);
  await callRoute('GET /bikes/rides/current');
  await callRoute('POST /bikes/rides/{id}/end', {
    params: { id },
    body: { stationId },
  });
  await callRoute('POST /webhooks/bikes/legs/{legId}/events', {
    params: { legId: operator.getLastLeg(BIKE_ID).id },
    headers: { 'x-api-key': BIKE_CALLBACK_API_KEY },
    body: { event: 'FINISH', time: server.clock.getCurrentTime() },
  });
  await settlePayments(server);
  await callRoute('POST /bikes/rides/{id}/pay', {
    params: { id },
    body: { paymentMethodId, expectedAmountMinor: 400 },
  });
  await callRoute('GET /bikes/rides');
  await callRoute('GET /bikes/rides/{id}', { params: { id } });
}
