/** Moves the page's clock without running its timers, as a suspension of the app does. */
export function advanceClock({ page }, durationMs) {
  return page.evaluate((offsetMs) => {
    const getTimeMs = Date.now;
    Date.now = () => getTimeMs() + offsetMs;
  }, durationMs);
}
