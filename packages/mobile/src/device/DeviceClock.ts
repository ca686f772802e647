export interface DeviceClock {
  /** Returns epoch milliseconds by the phone's clock, which its owner can set. */
  getWallTimeMs: () => number;
  /**
   * Returns milliseconds since an arbitrary origin. Setting the phone's clock
   * does not affect it, but it may pause while the phone sleeps.
   */
  getMonotonicTimeMs: () => number;
}

export const systemClock: DeviceClock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
