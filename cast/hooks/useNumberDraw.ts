import { randomInt } from 'es-toolkit';
import { useEffect, useState } from 'preact/hooks';

const FRAME_COUNT = 10;
/** Together, the frames last as long as the clicks of the draw sound. */
const FRAME_DURATION_MS = 80;

/** Random numbers up to `maxNumber` for a moment after mounting, and then null. */
export function useNumberDraw(isEnabled: boolean, maxNumber: number): number | null {
  const [remainingFrameCount, setRemainingFrameCount] = useState(() =>
    isEnabled && !window.matchMedia('(prefers-reduced-motion: reduce)').matches ? FRAME_COUNT : 0,
  );
  useEffect(() => {
    if (remainingFrameCount === 0) return;
    const timer = setTimeout(() => setRemainingFrameCount(count => count - 1), FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [remainingFrameCount]);
  return remainingFrameCount === 0 ? null : randomInt(1, maxNumber + 1);
}
