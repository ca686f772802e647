// The addresses of the pages that the app's web view shows during a payment.
import type { Config } from '../../config/config.js';
import type { PageOptions } from '../../integrations/payments/PaymentGateway.js';

export const CARD_FORM_PAGE_PATH = '/payment-pages/card-setups';
export const RETURN_PAGE_PATH = '/payment-pages/return';

export type PageAppearance = Pick<PageOptions, 'language' | 'theme'>;

export function buildPageOptions(
  config: Config,
  { language, theme }: PageAppearance
): PageOptions {
  // Path segments, because the gateway appends a query of its own.
  const returnUrl = `${config.PUBLIC_URL}${RETURN_PAGE_PATH}/${language}/${theme}`;
  return { returnUrl, language, theme };
}
