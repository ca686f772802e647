import type { Api } from '../../src/routes/Api.js';
import { listCards } from '../../src/services/cards/cards.js';
import type { ServiceContext } from '../../src/services/context.js';
import { findUserByEmail } from '../../src/services/users/profile.js';
import { html } from '../../src/views/html.js';
import { GATEWAY_MODES } from '../../test/gateway/faultModes.js';
import { registerGatewayPages } from '../../test/gateway/pages/registerGatewayPages.js';
import { CARD_BEHAVIOURS } from '../../test/gateway/testCards.js';
import { seedProducts } from '../../test/support/seedProducts.js';
import { TEST_ACCOUNTS } from '../accountsModule.js';
import { renderChoice } from '../controlPage.js';
import type { DevModule } from '../DevModule.js';
import { registerControlRoutes } from './controlRoutes.js';
import { createDevGateway, restoreGatewayState } from './devGateway.js';
import { createFakeSubscriptionBilling } from './fakeSubscriptionBilling.js';
import { addTestCard, type DevPaymentContext } from './riderScenarios.js';

const RIDER_ACTION_LABELS = {
  'expire-tickets': 'Expire valid tickets',
  refund: 'Refund the last order',
  'fail-renewal': "Fail the pass's renewal",
  'expire-subscription': 'Expire the pass',
};

async function seedCards(context: DevPaymentContext) {
  for (const { email, cardBehaviour } of TEST_ACCOUNTS) {
    const user = await findUserByEmail(context.database, email);
    if (!user || !cardBehaviour) continue;
    const cards = await listCards(context.database, user.id);
    if (cards.length === 0) await addTestCard(context, user.id, cardBehaviour);
  }
}

function renderRiderForm() {
  const cardButtons = CARD_BEHAVIOURS.map(
    behaviour =>
      html`<button name="behaviour" value="${behaviour}">
        Add card: ${behaviour}
      </button>`
  );
  const actionButtons = Object.entries(RIDER_ACTION_LABELS).map(
    ([action, label]) =>
      html`<button formaction="/dev/payments/${action}">${label}</button>`
  );
  return html`<form action="/dev/payments/cards">
    <label style="flex-basis: 100%">
      Rider <input name="email" value="${TEST_ACCOUNTS[0]?.email}" />
    </label>
    ${cardButtons} ${actionButtons}
  </form>`;
}

function renderControls({ paymentGateway }: DevPaymentContext) {
  const modeChoice = renderChoice({
    path: '/dev/payments/gateway',
    name: 'mode',
    values: GATEWAY_MODES,
    selectedValue: paymentGateway.getMode(),
  });
  return html`<h2>Payment gateway</h2>
    ${modeChoice}
    <h2>A rider's cards, tickets and pass</h2>
    ${renderRiderForm()}`;
}

export function createDevPayments(serviceContext: ServiceContext) {
  const paymentGateway = createDevGateway(serviceContext);
  const gatewayContext = { ...serviceContext, paymentGateway };
  const subscriptionBilling = createFakeSubscriptionBilling(gatewayContext);
  const context = { ...gatewayContext, subscriptionBilling };

  const module: DevModule = {
    async seedData({ database }) {
      await seedProducts(database);
      await restoreGatewayState(database, paymentGateway);
      await seedCards(context);
    },
    registerRoutes(api) {
      registerControlRoutes(api, context);
      api.register(
        (scope: Api, _options, done) => {
          registerGatewayPages(scope, paymentGateway);
          done();
        },
        { prefix: '/gateway' }
      );
    },
    renderControls: () => renderControls(context),
  };
  return { paymentGateway, subscriptionBilling, module };
}
