import { useEffect, useReducer } from 'react';

import { useServices } from '../../data/ServicesContext';

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const { serverClock } = useServices();
  const [, render] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(render, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return serverClock.getTime();
}
