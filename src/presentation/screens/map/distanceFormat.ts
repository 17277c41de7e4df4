/** Whole metres below 1 km, and kilometres with one decimal from there. */
export function formatDistance(distanceM: number): { value: string; unit: 'm' | 'km' } {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000
    ? { value: String(roundedM), unit: 'm' }
    : { value: String(Math.round(distanceM / 100) / 10), unit: 'km' };
}
