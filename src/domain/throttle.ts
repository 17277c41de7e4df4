export interface Throttle {
  /** Calls the callback now, or once at the end of the current interval. */
  schedule(): void;
  /** Makes a scheduled call now. */
  flush(): void;
  cancel(): void;
}

export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isScheduled = false;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
    isScheduled = false;
  }

  function flush(): void {
    const isDue = isScheduled;
    cancel();
    if (isDue) {
      timer = setTimeout(flush, intervalMs);
      callback();
    }
  }

  function schedule(): void {
    isScheduled = true;
    if (timer === undefined) {
      flush();
    }
  }

  return { schedule, flush, cancel };
}
