import type { ApiClient } from './api';
import type { StartBikeRideData } from './generated';
import {
  zEndBikeRideResponse,
  zGetBikeRideResponse,
  zGetCurrentBikeRidesResponse,
  zListBikeRidesResponse,
  zListBikeStationsResponse,
  zPayBikeRideResponse,
  zStartBikeRideResponse,
} from './generated/zod.gen';
import { toPaymentRequest, type PaymentFields } from './orders';

export function listBikeStations(api: ApiClient) {
  return api.get('/bikes/stations', zListBikeStationsResponse);
}

export function listBikeRides(api: ApiClient, cursor?: string) {
  return api.get('/bikes/rides', zListBikeRidesResponse, {
    params: { cursor },
  });
}

export function getCurrentBikeRides(api: ApiClient, signal: AbortSignal) {
  return api.get('/bikes/rides/current', zGetCurrentBikeRidesResponse, {
    signal,
  });
}

export function getBikeRide(api: ApiClient, rideId: string) {
  return api.get(`/bikes/rides/${rideId}`, zGetBikeRideResponse);
}

export function startBikeRide(
  api: ApiClient,
  idempotencyKey: string,
  body: StartBikeRideData['body']
) {
  return api.post('/bikes/rides', zStartBikeRideResponse, {
    headers: { 'Idempotency-Key': idempotencyKey },
    body,
  });
}

export function endBikeRide(api: ApiClient, rideId: string, stationId: string) {
  return api.post(`/bikes/rides/${rideId}/end`, zEndBikeRideResponse, {
    body: { stationId },
  });
}

export function payBikeRide(
  api: ApiClient,
  rideId: string,
  fields: PaymentFields
) {
  return api.post(
    `/bikes/rides/${rideId}/pay`,
    zPayBikeRideResponse,
    toPaymentRequest(fields)
  );
}
