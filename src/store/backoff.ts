/** `initialMs` doubled for each failure, up to `maxMs`. */
export function getBackoffMs(failureCount: number, initialMs: number, maxMs: number): number {
  return Math.min(initialMs * 2 ** failureCount, maxMs);
}
