import { addMilliseconds } from '../../src/helpers/time.js';

/** Monday, 09:00 in Europe/Bucharest. */
const DEFAULT_TEST_TIME = '2027-01-11T07:00:00Z';

/** A clock that moves only when the test moves it. */
export function createTestClock(initialTime = DEFAULT_TEST_TIME) {
  let currentTime = new Date(initialTime);
  return {
    getCurrentTime: () => currentTime,
    setTime(time: string | Date) {
      currentTime = new Date(time);
    },
    advanceTime(durationMs: number) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
  };
}

export type TestClock = ReturnType<typeof createTestClock>;
