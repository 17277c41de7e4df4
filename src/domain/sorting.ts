// Orders Chinese by pinyin, and "Pump 2" before "Pump 10".
const nameCollator = new Intl.Collator('zh', { numeric: true });

function compareNames(first: { name: string }, second: { name: string }): number {
  return nameCollator.compare(first.name, second.name);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort(compareNames);
}
