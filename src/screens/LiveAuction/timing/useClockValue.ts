import { useEffect, useReducer } from 'react';
import { useServerClock } from '../../../hooks/useServerClock';

const TICK_INTERVAL_MS = 1000;

function getTickDelayMs(anchorTime: number, now: number): number {
  const remainderMs = (anchorTime - now) % TICK_INTERVAL_MS;
  return remainderMs > 0 ? remainderMs : remainderMs + TICK_INTERVAL_MS;
}

/**
 * A value derived from the server's clock. It is checked at each whole second before and after
 * `anchorTime`, and the caller re-renders only when it has changed.
 */
export function useClockValue<Anchor extends number | null, Value extends string | number | null>(
  anchorTime: Anchor,
  getValue: (anchorTime: Anchor, now: number) => Value,
): Value {
  const getServerNow = useServerClock();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = getValue(anchorTime, getServerNow());

  useEffect(() => {
    if (anchorTime === null) return;
    let timer: ReturnType<typeof setTimeout>;
    const checkValue = () => {
      const now = getServerNow();
      if (getValue(anchorTime, now) !== value) requestRender();
      timer = setTimeout(checkValue, getTickDelayMs(anchorTime, now));
    };
    checkValue();
    return () => clearTimeout(timer);
  }, [anchorTime, getServerNow, getValue, value]);

  return value;
}
