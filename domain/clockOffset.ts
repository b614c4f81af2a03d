const SAMPLE_COUNT = 3;

/**
 * Measures what to add to the local clock to get the server's. It uses the fastest of a few round
 * trips, whose midpoint is closest to the server's reading.
 */
export async function measureClockOffset(
  getLocalTime: () => number,
  fetchServerTime: () => Promise<number>,
): Promise<number> {
  let fastest = { roundTripMs: Infinity, offsetMs: 0 };
  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex += 1) {
    const sentAt = getLocalTime();
    const serverTime = await fetchServerTime();
    const roundTripMs = getLocalTime() - sentAt;
    if (roundTripMs < fastest.roundTripMs) {
      fastest = { roundTripMs, offsetMs: Math.round(serverTime - sentAt - roundTripMs / 2) };
    }
  }
  return fastest.offsetMs;
}
