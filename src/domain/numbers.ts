import { normalizeText } from './text';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
// Gateways often send 32-bit floats, whose digits beyond the seventh are noise.
const SIGNIFICANT_DIGIT_COUNT = 7;

/** Returns the typed decimal number, or null if `text` is blank or not a number. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeText(text).replace('。', '.').replace('−', '-');
  return DECIMAL_NUMBER.test(normalized) ? Number(normalized) : null;
}

/** Formats a stored value identically in every language. */
export function formatNumber(value: number): string {
  const isLarge = Math.abs(value) >= 10 ** (SIGNIFICANT_DIGIT_COUNT - 2);
  return String(Number(isLarge ? value.toFixed(2) : value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

export function formatQuantity(value: number, unit: string | null): string {
  return unit ? `${formatNumber(value)} ${unit}` : formatNumber(value);
}
