import { clamp } from './clamp';

export interface Thresholds {
  low: number | null;
  high: number | null;
}

export type RangeState = 'high' | 'low' | 'inRange';

/** Positions along a range bar, each from 0 to 1. */
export interface RangeBarLayout {
  start: number;
  end: number;
  marker: number;
}

// The share of the bar that lies beyond each threshold.
const MARGIN = 0.15;

export function getRangeState(value: number, { low, high }: Thresholds): RangeState {
  if (high !== null && value > high) {
    return 'high';
  }
  return low !== null && value < low ? 'low' : 'inRange';
}

export function isStale(staleAt: string | null, now: number): boolean {
  return staleAt !== null && now > Date.parse(staleAt);
}

/** Returns null for a point without thresholds. A side without a threshold is in range to the bar's end. */
export function getRangeBarLayout(value: number, { low, high }: Thresholds): RangeBarLayout | null {
  const threshold = high ?? low;
  if (threshold === null) {
    return null;
  }
  const span = low !== null && high !== null ? high - low : Math.abs(threshold) || 1;
  const startValue = low ?? threshold - span;
  const start = low === null ? 0 : MARGIN;
  const end = high === null ? 1 : 1 - MARGIN;
  const marker = start + ((value - startValue) / span) * (end - start);
  return { start, end, marker: clamp(marker, 0, 1) };
}
