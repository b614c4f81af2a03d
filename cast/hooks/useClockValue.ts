import { useEffect, useState } from 'preact/hooks';
import { getServerNow } from '../connection/serverClock';

const TICK_INTERVAL_MS = 100;

/** Derives a value from the server's time, and renders again only when it changes. */
export function useClockValue<Value>(selectValue: (now: number) => Value): Value {
  const [, setRenderTime] = useState(0);
  const value = selectValue(getServerNow());
  useEffect(() => {
    const timer = setInterval(() => {
      const now = getServerNow();
      if (selectValue(now) !== value) setRenderTime(now);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  });
  return value;
}
