import { computeDistance, type Coordinate, interpolateCoordinate } from '../../../src/domain/geography';

/** A closed route past three of the seeded county's sites. */
const WAYPOINTS: readonly Coordinate[] = [
  { lat: 30.6298, lng: 119.6735 },
  { lat: 30.6316, lng: 119.6749 },
  { lat: 30.6322, lng: 119.6791 },
  { lat: 30.6361, lng: 119.6803 },
  { lat: 30.6374, lng: 119.6857 },
  { lat: 30.6409, lng: 119.6889 },
  { lat: 30.6332, lng: 119.6921 },
  { lat: 30.6147, lng: 119.6788 },
  { lat: 30.5991, lng: 119.6611 },
  { lat: 30.6173, lng: 119.6642 },
];

export function getSimulatedPosition(distanceM: number): Coordinate {
  let remainingM = distanceM;
  for (let index = 0; ; index = (index + 1) % WAYPOINTS.length) {
    const from = WAYPOINTS[index];
    const to = WAYPOINTS[(index + 1) % WAYPOINTS.length];
    const legLengthM = computeDistance(from, to);
    if (remainingM <= legLengthM) {
      return interpolateCoordinate(from, to, remainingM / legLengthM);
    }
    remainingM -= legLengthM;
  }
}
