import { settlePayments } from '../../support/payments.js';
import { INSPECTOR_HEADERS, type Resource, type Scenario } from './Scenario.js';

export async function callParkingRoutes(
  { callRoute, server }: Scenario,
  paymentMethodId: string
) {
  const plate = 'BV12ABC';
  const vehicle = await callRoute<Resource>('POST /vehicles', {
    body: { plate },
  });
  const body = {
    paymentMethodId,
    durationMinutes: 15,
    expectedAmountMinor: 150,
  };
  const { id } = await callRoute<Resource>('POST /parking/sessions', {
    body: { ...body, vehicleId: vehicle.id, zoneCode: 'B1' },
  });
  await settlePayments(server);
  await callRoute('POST /parking/sessions/{id}/extend', {
    params: { id },
    body,
  });
  await callRoute('GET /parking/sessions', { query: { segment: 'history' } });
  await callRoute('GET /parking/sessions/{id}', { params: { id } });
  await callRoute('GET /inspection/parking-sessions', {
    headers: INSPECTOR_HEADERS,
    query: { plate },
  });
  await callRoute('POST /parking/sessions/{id}/stop', { params: { id } });
  await callRoute('GET /vehicles');
  await callRoute('DELETE /vehicles/{id}', { params: { id: vehicle.id } });
}
