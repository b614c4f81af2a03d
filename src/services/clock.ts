export interface Clock {
  /** Milliseconds since the Unix epoch on the device's clock, which may be wrong. */
  getDeviceTime(): number;
}

export const systemClock: Clock = { getDeviceTime: () => Date.now() };
