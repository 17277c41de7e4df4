import { eachDayOfInterval, eachHourOfInterval } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { clamp } from './clamp';
import { formatNumber } from './numbers';

export interface Aggregate {
  min: number;
  max: number;
  avg: number;
}

/** A trend bucket with its time in epoch milliseconds. */
export interface Sample extends Aggregate {
  time: number;
  isAfterGap: boolean;
}

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

export interface TimeAxis {
  unit: 'hour' | 'day';
  ticks: number[];
}

const MAX_TICK_COUNT = 5;
const PADDING_RATIO = 0.12;

/** Splits `samples` at each gap. */
export function splitIntoSegments(samples: readonly Sample[]): Sample[][] {
  const segments: Sample[][] = [];
  for (const sample of samples) {
    if (sample.isAfterGap || segments.length === 0) {
      segments.push([]);
    }
    segments[segments.length - 1].push(sample);
  }
  return segments;
}

export function findNearestIndex(samples: readonly Sample[], time: number): number {
  const distances = samples.map(sample => Math.abs(sample.time - time));
  return distances.indexOf(Math.min(...distances));
}

/** Returns a padded axis with round ticks that contains `values`. It goes below zero only if they do. */
export function buildValueAxis(values: readonly number[]): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = (highest - lowest || Math.abs(highest) || 1) * PADDING_RATIO;
  const min = lowest < 0 ? lowest - padding : Math.max(0, lowest - padding);
  const max = highest + padding;
  const minStep = (max - min) / MAX_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstMultiple + 1;
  return { min, max, ticks: Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step) };
}

/** Returns ticks on round local hours, or on local midnights for an axis longer than two days. */
export function buildTimeAxis(start: number, end: number): TimeAxis {
  const isHourly = end - start <= 2 * millisecondsInDay;
  const minStep = (end - start) / (isHourly ? millisecondsInHour : millisecondsInDay) / (MAX_TICK_COUNT - 1);
  const hourStep = [1, 2, 3, 6].find(step => step >= minStep) ?? 12;
  const dates = isHourly
    ? eachHourOfInterval({ start, end }).filter(hour => hour.getHours() % hourStep === 0)
    : eachDayOfInterval({ start, end }).filter((_, index) => (index - 1) % Math.ceil(minStep) === 0);
  return { unit: isHourly ? 'hour' : 'day', ticks: dates.map(Number).filter(time => time >= start) };
}

/** Rounds an average to three significant digits or one decimal, without leaving the range of its values. */
export function formatAverage({ min, max, avg }: Aggregate): string {
  const rounded = Number(Math.abs(avg) >= 10 ? avg.toFixed(1) : avg.toPrecision(3));
  return formatNumber(min === max ? min : clamp(rounded, min, max));
}
