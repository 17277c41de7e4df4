/** Folds full-width characters to ASCII and removes surrounding whitespace. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Counts code points, as the server does; `length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns whether `texts` contain every word of `search`, ignoring case and character width. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  const content = normalizeText(texts.join(' ')).toLowerCase();
  return normalizeText(search)
    .toLowerCase()
    .split(/\s+/)
    .every(word => content.includes(word));
}
