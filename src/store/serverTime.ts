import type { AppThunk } from './types';

/** The device's estimate of the server's current time. */
export const getServerNow = (): AppThunk<number> => (_dispatch, getState, services) =>
  services.clock.getDeviceTime() + getState().connection.clockOffsetMs;
