/** Field rules that several forms share. The limits equal the server's. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseDecimal } from '../domain/numbers';
import { countCharacters } from '../domain/text';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 40;
const MAX_CODE_LENGTH = 64;
const MAX_UNIT_LENGTH = 20;
const MAX_MAGNITUDE = 1e15;

export interface NumberRule {
  min?: number;
  max?: number;
  isInteger?: boolean;
}

/** Trimmed text of at most `maxLength` code points. */
export function createTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) <= maxLength, t('common.tooLong', { count: maxLength }));
}

export function createRequiredTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return createTextSchema(t, maxLength).min(1, t('common.required'));
}

export function createNameSchema(t: TFunction): z.ZodString {
  return createRequiredTextSchema(t, MAX_NAME_LENGTH);
}

function getNumberError(t: TFunction, value: number | null, rule: NumberRule): string | null {
  const { min = -MAX_MAGNITUDE, max = MAX_MAGNITUDE, isInteger } = rule;
  if (value === null) {
    return t('common.notANumber');
  }
  if (isInteger && !Number.isInteger(value)) {
    return t('forms.notAnInteger');
  }
  return value < min || value > max ? t('forms.outOfRange', { min, max }) : null;
}

/** Converts typed text to a number within `rule`, and blank text to null. */
export function createOptionalNumberSchema(
  t: TFunction,
  rule: NumberRule = {},
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const value = parseDecimal(text);
    const message = getNumberError(t, value, rule);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
    return value;
  });
}

/** Converts typed text to a number within `rule`. Blank text is an error, never zero. */
export function createNumberSchema(t: TFunction, rule: NumberRule = {}): z.ZodType<number, string> {
  return createOptionalNumberSchema(t, rule).pipe(z.number(t('common.required')));
}

/** Formats a stored number for a text field, without rounding and without an exponent. */
export function formatNumberInput(value: number | null | undefined): string {
  const text = String(value ?? '');
  return text.includes('e-')
    ? Number(value)
        .toFixed(20)
        .replace(/\.?0+$/, '')
    : text;
}

/** The code under which a gateway reports a device or point. */
export function createCodeSchema(t: TFunction): z.ZodString {
  return createRequiredTextSchema(t, MAX_CODE_LENGTH);
}

export function createUnitSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, MAX_UNIT_LENGTH);
}
