import { useState } from 'react';
import { getDistanceMeters, type Position } from '../domain/geometry/position';

const MIN_MOVE_METERS = 75;

function hasMoved(from: Position | null, to: Position | null): boolean {
  if (from === null || to === null) return from !== to;
  return getDistanceMeters(from, to) >= MIN_MOVE_METERS;
}

/** Follows `position`, but ignores GPS noise, so that it causes no requests. */
export function useSettledPosition(position: Position | null): Position | null {
  const [settledPosition, setSettledPosition] = useState(position);
  if (!hasMoved(settledPosition, position)) return settledPosition;
  setSettledPosition(position);
  return position;
}
