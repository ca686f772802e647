import type { ApiClient } from './api';
import { zListProductsResponse } from './generated/zod.gen';

export async function listProducts(api: ApiClient) {
  const { items } = await api.get('/products', zListProductsResponse);
  return items;
}
