/** Field rules that several forms share. The limits equal the server's. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../domain/text';

export const MAX_NOTE_LENGTH = 2000;

/** Trimmed text of at most `maxLength` code points. */
export function createTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) <= maxLength, t('common.tooLong', { count: maxLength }));
}
