import { useMemo } from 'react';
import type { Viewport } from '../../../domain/geometry/mercator';
import { advanceSelection, hasMovingDots } from '../../../domain/map/advanceSelection';
import type { MarkerSelection } from '../../../domain/map/selectMarkers';
import { SECOND_MS } from '../../../domain/time/duration';
import { useClockValue } from '../../../hooks/useClockValue';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

/** Each step draws the whole layer again. */
const STEP_MS = 2 * SECOND_MS;

/** The dots of `selection`. Zoomed in they keep up with the markers, which renders the caller at each step. */
export function useMovingDots(
  selection: MarkerSelection<unknown>,
  viewport: Viewport,
): MarkerSelection<unknown>['dots'] {
  const isMoving = useIsScreenActive() && hasMovingDots(selection, viewport);
  const stepMs = useClockValue((now) => (isMoving ? Math.round(now.getTime() / STEP_MS) * STEP_MS : null));
  return useMemo(
    () => (stepMs === null ? selection : advanceSelection(selection, viewport, stepMs)).dots,
    [selection, viewport, stepMs],
  );
}
