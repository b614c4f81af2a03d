import { useEffect, useState } from 'react';

/** Longer than the gap within a double tap, and than the time to notice a changed amount. */
const PRESS_LOCK_MS = 500;

/**
 * True for a moment after a control mounts and after each change of `actionKey`, which identifies
 * what a press would do.
 */
export function usePressLock(actionKey: string | number): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string | number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(actionKey), PRESS_LOCK_MS);
    return () => {
      clearTimeout(timer);
      setUnlockedKey(null);
    };
  }, [actionKey]);
  return unlockedKey !== actionKey;
}
