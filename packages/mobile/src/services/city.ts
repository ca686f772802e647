import type { ApiClient } from './api';
import { zCity } from './generated/zod.gen';

export function getCity(api: ApiClient) {
  return api.get('/city', zCity);
}
