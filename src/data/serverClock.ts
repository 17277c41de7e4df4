/** The phone's time, corrected by the server's, so that a wrong phone clock does not distort ages. */
export interface ServerClock {
  getTime(): number;
  synchronize(serverTimeHeader: string | null): void;
}

// A smaller difference is indistinguishable from network latency.
const TOLERANCE_MS = 5_000;

export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    synchronize(serverTimeHeader) {
      const measuredOffsetMs = Date.parse(serverTimeHeader ?? '') - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
      }
    },
  };
}
