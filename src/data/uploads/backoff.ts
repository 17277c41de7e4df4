/** Exponential backoff, counted separately for each key. */
export interface Backoff {
  isDelayed(key: string): boolean;
  recordFailure(key: string): void;
  reset(key: string): void;
  resetAll(): void;
}

interface Delay {
  failureCount: number;
  endsAt: number;
  timer: ReturnType<typeof setTimeout>;
}

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

export function createBackoff(onDelayEnd: () => void): Backoff {
  const delays = new Map<string, Delay>();

  function reset(key: string): void {
    clearTimeout(delays.get(key)?.timer);
    delays.delete(key);
  }

  return {
    // The clock also ends a delay, because a phone can suspend timers in the background.
    isDelayed: key => Date.now() < (delays.get(key)?.endsAt ?? 0),
    recordFailure(key) {
      const failureCount = (delays.get(key)?.failureCount ?? 0) + 1;
      const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
      reset(key);
      const delay: Delay = {
        failureCount,
        endsAt: Date.now() + delayMs,
        timer: setTimeout(() => {
          delay.endsAt = 0;
          onDelayEnd();
        }, delayMs),
      };
      delays.set(key, delay);
    },
    reset,
    resetAll: () => [...delays.keys()].forEach(reset),
  };
}
