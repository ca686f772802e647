// Compares the gateway's balance with an independent model of one session.
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  addCard,
  deliverWebhooks,
  settlePayments,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { advanceMinutes, publishZones } from './support.js';
import { createFeature } from './zoneFixtures.js';

const MAX_STEP_COUNT = 8;
const STEP_SECONDS = 900;

const stepCountArbitrary = fc.integer({ min: 1, max: 4 });

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'wait',
    'wait',
    'extend',
    'extend',
    'decline',
    'confirm',
    'confirm',
    'stop'
  ),
  stepCount: stepCountArbitrary,
  seconds: fc.integer({ min: 1, max: 1200 }),
});

function createModel(rateMinor: number, initialStepCount: number) {
  let elapsedSeconds = 0;
  let paidStepCount = initialStepCount;
  let pendingStepCount = 0;
  let stopAmountMinor: number | undefined;
  const isActive = () =>
    stopAmountMinor === undefined &&
    elapsedSeconds < paidStepCount * STEP_SECONDS;

  return {
    advanceTime: (seconds: number) => (elapsedSeconds += seconds),
    orderExtension(stepCount: number) {
      const totalStepCount = paidStepCount + pendingStepCount + stepCount;
      if (isActive() && totalStepCount <= MAX_STEP_COUNT) {
        pendingStepCount += stepCount;
      }
    },
    confirmPayments() {
      if (isActive()) paidStepCount += pendingStepCount;
      pendingStepCount = 0;
    },
    stopSession() {
      if (!isActive()) return;
      const startedMinutes = Math.max(1, Math.ceil(elapsedSeconds / 60));
      stopAmountMinor = Math.ceil((startedMinutes * rateMinor) / 15);
    },
    getAmountDue: () => stopAmountMinor ?? paidStepCount * rateMinor,
  };
}

it(
  'keeps paid less refunded equal to the amount due',
  { timeout: 120_000 },
  async ({ server, driver }) => {
    const decliningCardId = await addCard(server, driver, 'decline');

    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 500 }),
      stepCountArbitrary,
      fc.array(actionArbitrary, { minLength: 3, maxLength: 10 }),
      async (rateMinor, initialStepCount, actions) => {
        const describeSteps = (stepCount: number) => ({
          durationMinutes: stepCount * 15,
          expectedAmountMinor: stepCount * rateMinor,
        });
        await publishZones(server, [
          createFeature({
            ratePer15MinMinor: rateMinor,
            billingMode: 'per_minute',
          }),
        ]);
        const initialBalanceMinor = server.paymentGateway.getBalanceMinor();
        const sessionId = await driver.startSession(
          describeSteps(initialStepCount)
        );
        const model = createModel(rateMinor, initialStepCount);

        for (const { type, stepCount, seconds } of actions) {
          if (type === 'wait') {
            server.clock.advanceTime(seconds * 1000);
            model.advanceTime(seconds);
          } else if (type === 'extend') {
            await driver.requestExtension(sessionId, describeSteps(stepCount));
            model.orderExtension(stepCount);
          } else if (type === 'decline') {
            await driver.requestExtension(sessionId, {
              ...describeSteps(stepCount),
              paymentMethodId: decliningCardId,
            });
          } else if (type === 'confirm') {
            await deliverWebhooks(server);
            model.confirmPayments();
          } else {
            await driver.stopSession(sessionId);
            model.stopSession();
          }
        }
        advanceMinutes(server, 120);
        await settlePayments(server);

        const { amountMinor } = await driver.readSession(sessionId);
        expect(
          server.paymentGateway.getBalanceMinor() - initialBalanceMinor
        ).toBe(model.getAmountDue());
        expect(amountMinor).toBe(model.getAmountDue());
      }
    );

    await fc.assert(property, { seed: 7, numRuns: 30 });
  }
);
