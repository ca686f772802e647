import {
  createEndedRide,
  createFailedRide,
  createRunningRide,
  createUnlockingRide,
} from '../../../../test/bikeFixtures';
import { NOW } from '../../../../test/fixtures';
import {
  estimateRideCost,
  getRidePollInterval,
  trackRide,
} from '../ride/rideRules';

describe('estimateRideCost', () => {
  it.each([
    [-500, 220],
    [60_000, 220],
    [61_000, 240],
  ])('prices %d ms at %d bani', (durationMs, expectedMinor) => {
    const tariff = { unlockFeeMinor: 200, ratePerMinuteMinor: 20 };

    expect(estimateRideCost(tariff, durationMs)).toBe(expectedMinor);
  });
});

describe('trackRide', () => {
  it('ignores a finished ride that this phone did not follow', () => {
    const state = { ride: null, isAcknowledged: false };

    expect(trackRide(state, createEndedRide()).ride).toBeNull();
  });

  it('keeps a failure acknowledged', () => {
    const state = { ride: createFailedRide(), isAcknowledged: true };

    expect(trackRide(state, createFailedRide()).isAcknowledged).toBe(true);
  });

  it('shows an acknowledged failure again when the bike unlocks late', () => {
    const state = { ride: createFailedRide(), isAcknowledged: true };
    const ride = createFailedRide({ lateUnlockState: 'unlocked' });

    expect(trackRide(state, ride).isAcknowledged).toBe(false);
  });
});

describe('getRidePollInterval', () => {
  it.each([
    ['no ride', false, null],
    ['an unlocking ride', 1000, createUnlockingRide()],
    ['a running ride', 4000, createRunningRide()],
    ['a paid ride', false, createEndedRide()],
    ['a recent timeout', 4000, createFailedRide()],
    [
      'an old timeout',
      false,
      createFailedRide({ unlockDeadline: '2027-01-11T07:30:00.000Z' }),
    ],
  ])('for %s is %s', (_name, expectedInterval, ride) => {
    expect(getRidePollInterval(ride, Date.parse(NOW))).toBe(expectedInterval);
  });
});
