/** Returns `prefix` with the lowest number that gives a code not in `records`, such as "pump2". */
export function suggestCode(prefix: string, records: readonly { code: string }[]): string {
  const usedCodes = new Set(records.map(record => record.code));
  let number = 1;
  while (usedCodes.has(`${prefix}${number}`)) {
    number += 1;
  }
  return `${prefix}${number}`;
}
