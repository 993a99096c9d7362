const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

interface BackoffTimer {
  /** Runs the callback after a delay that doubles on each call. It replaces a run that is still waiting. */
  schedule(): void;
  /** Cancels a waiting run, and returns to the first delay. */
  reset(): void;
}

export function createBackoffTimer(callback: () => void): BackoffTimer {
  let delayMs = FIRST_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      clearTimeout(timer);
      // The jitter keeps phones from all returning at the same moment after an outage.
      timer = setTimeout(callback, delayMs * (0.75 + Math.random() / 4));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      delayMs = FIRST_DELAY_MS;
    },
  };
}
