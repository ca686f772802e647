// Steps that the ticket tests and captures share.
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import type {
  Order,
  Product,
  Ticket,
} from '../../packages/mobile/src/services/generated';
import type { Rider } from './riders';

export const TICKETS_LINK = 'drumo://tickets';

async function listItems<Item>(rider: Rider, path: string) {
  return (await rider.api.get<{ items: Item[] }>(path)).items;
}

export function listActiveTickets(rider: Rider) {
  return listItems<Ticket>(rider, '/tickets?segment=active');
}

/** Newest first. */
export async function listOrderStatuses(rider: Rider) {
  return (await listItems<Order>(rider, '/orders')).map(order => order.status);
}

/** Buys through the API, and waits until the order is paid. */
export async function purchaseProduct(
  rider: Rider,
  productId = 'timed-60',
  quantity = 1
) {
  const products = await listItems<Product>(rider, '/products');
  const priceMinor = products.find(({ id }) => id === productId)?.priceMinor;
  await rider.api.post('/orders', {
    productId,
    quantity,
    paymentMethodId: rider.paymentMethodId,
    expectedAmountMinor: quantity * (priceMinor ?? 0),
  });
  await expect
    .poll(async () => (await listOrderStatuses(rider))[0])
    .toBe('paid');
}

/** Calls the dev server's route `/dev/payments/<action>` for `rider`. */
export function runPaymentControl(
  rider: Rider,
  action: string,
  options: object = {}
) {
  return rider.api.post(`/dev/payments/${action}`, {
    email: rider.email,
    ...options,
  });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getPayButton(page: Page, t: TFunction) {
  const name = t('wallet.payment.pay', { amount: '' });
  return page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getQrCode(page: Page, t: TFunction) {
  return page
    .getByRole('img', { name: t('tickets.view.qrCode', { code: '' }) })
    .first();
}

/** The processor's form, which the server's page frames inside the web view. */
export function getCardForm(page: Page) {
  return page.frameLocator('iframe').frameLocator('iframe');
}

/** Goes from the Tickets tab to the payment sheet of one 60-minute ticket. */
export async function startPurchase(page: Page, t: TFunction) {
  await getButton(page, t('tickets.buy')).click();
  await page.getByRole('radio', { name: /60/ }).click();
  await page
    .getByRole('button', {
      name: t('tickets.purchase.buyTickets', { count: 1 }),
    })
    .click();
}

export async function decodeQrCode(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}
