const CRITICAL_DEVIATION_RATIO = 0.2;

/** Returns the value beyond which an alarm against `threshold` is critical. The value itself is a warning. */
export function getCriticalBoundary(side: 'low' | 'high', threshold: number): number {
  const margin = CRITICAL_DEVIATION_RATIO * Math.abs(threshold);
  return side === 'high' ? threshold + margin : threshold - margin;
}
