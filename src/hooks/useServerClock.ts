import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';

/** Returns a function that gives the server's current time. It changes when the offset does. */
export function useServerClock(): () => number {
  const { clock } = useServices();
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  return useCallback(() => clock.getDeviceTime() + clockOffsetMs, [clock, clockOffsetMs]);
}
