import type { ApiClient } from './api';
import type { AddVehicleData } from './generated';
import {
  zAddVehicleResponse,
  zListVehiclesResponse,
  zRemoveVehicleResponse,
} from './generated/zod.gen';

export async function listVehicles(api: ApiClient) {
  const { items } = await api.get('/vehicles', zListVehiclesResponse);
  return items;
}

export function addVehicle(api: ApiClient, body: AddVehicleData['body']) {
  return api.post('/vehicles', zAddVehicleResponse, { body });
}

export function removeVehicle(api: ApiClient, vehicleId: string) {
  return api.delete(`/vehicles/${vehicleId}`, zRemoveVehicleResponse);
}
