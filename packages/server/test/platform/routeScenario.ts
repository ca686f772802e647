// One rider calls every API route with valid input. The bad-input test mutates
// these requests, and the route benchmark times them.
import { addCard } from '../support/payments.js';
import {
  callDeletionRoutes,
  callSignUpRoutes,
} from './scenario/accountRoutes.js';
import { callCityRoutes } from './scenario/cityRoutes.js';
import { callParkingRoutes } from './scenario/parkingRoutes.js';
import { callRideRoutes } from './scenario/rideRoutes.js';
import {
  callSubscriptionRoutes,
  callTicketRoutes,
  callWebhookRoute,
} from './scenario/salesRoutes.js';
import type { Resource, Scenario } from './scenario/Scenario.js';

/** `prepareRider` runs after sign-up, for example to give the rider a history. */
export async function runRouteScenario(
  scenario: Scenario,
  prepareRider?: (userId: string) => Promise<void>
) {
  const { callRoute, server } = scenario;
  const user = await callSignUpRoutes(scenario);
  await prepareRider?.(user.id);
  const paymentMethodId = await addCard(server, user, 'approve');
  const decliningCard = {
    params: { id: await addCard(server, user, 'decline') },
  };
  const setup = await callRoute<Resource>('POST /card-setups', {
    body: { language: 'en', theme: 'light' },
  });
  await callRoute('GET /card-setups/{id}', { params: { id: setup.id } });
  await callRoute('POST /payment-methods/{id}/default', decliningCard);
  await callRoute('GET /payment-methods');

  await callCityRoutes(scenario);
  await callTicketRoutes(scenario, paymentMethodId);
  await callSubscriptionRoutes(scenario, paymentMethodId);
  await callParkingRoutes(scenario, paymentMethodId);
  await callRideRoutes(scenario, paymentMethodId);
  await callWebhookRoute(scenario);
  await callRoute('DELETE /payment-methods/{id}', decliningCard);
  await callDeletionRoutes(scenario, user.email);
}
