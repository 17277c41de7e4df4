import { clamp } from '../domain/clamp';

/** The phone's time, corrected by the server's, so that a wrong phone clock does not distort ages. */
export interface ServerClock {
  getTime(): number;
  /** `requestTime` is the phone's time when it sent the request whose response has the header. */
  synchronize(serverTimeHeader: string | null, requestTime: number): void;
}

// Ignoring smaller errors keeps the clock from jumping with each response.
const TOLERANCE_MS = 5_000;

export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    synchronize(serverTimeHeader, requestTime) {
      // The server read its clock at some time since `requestTime`, which a suspended app makes a long range.
      const serverTime = Date.parse(serverTimeHeader ?? '');
      const nearestPossibleOffsetMs = clamp(offsetMs, serverTime - Date.now(), serverTime - requestTime);
      if (Math.abs(nearestPossibleOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = nearestPossibleOffsetMs;
      }
    },
  };
}
