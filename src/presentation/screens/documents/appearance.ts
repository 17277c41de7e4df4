import type { TFunction } from 'i18next';

import type { Document } from '../../../data/queries/documents';
import type { Choice } from '../../components/ChoiceGrid';
import type { IconName } from '../../components/Icon';

const CATEGORY_ICONS = {
  manuals: 'menu-book',
  process_drawings: 'account-tree',
  regulations: 'gavel',
} as const;

type StandardCategory = keyof typeof CATEGORY_ICONS;

export const STANDARD_CATEGORIES = Object.keys(CATEGORY_ICONS) as StandardCategory[];

export const MIME_ICONS: Record<Document['mime'], IconName> = {
  'application/pdf': 'picture-as-pdf',
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/webp': 'image',
  'text/plain': 'article',
};

/** The API accepts any text as a category. Only the standard ones are translated. */
export function describeCategory(t: TFunction, value: string): Choice<string> {
  const category = STANDARD_CATEGORIES.find(candidate => candidate === value);
  return category
    ? { value, label: t(`documents.categories.${category}`), icon: CATEGORY_ICONS[category] }
    : { value, label: value, icon: 'folder' };
}

/** The standard categories, then any others in `categories`. */
export function listCategoryChoices(t: TFunction, categories: readonly string[]): Choice<string>[] {
  return [...new Set([...STANDARD_CATEGORIES, ...categories])].map(value => describeCategory(t, value));
}

export function getFileTypeLabel({ fileName }: Document): string {
  return fileName.slice(fileName.lastIndexOf('.') + 1).toUpperCase();
}
