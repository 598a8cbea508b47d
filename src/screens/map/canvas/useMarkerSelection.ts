import { useMemo, useState } from 'react';
import type { Viewport } from '../../../domain/geometry/mercator';
import { selectMarkers, type MarkerSelection, type MarkerSelectionInput } from '../../../domain/map/selectMarkers';
import type { StationOffer } from '../hooks/useMapOffers';

type Input = Omit<MarkerSelectionInput<StationOffer>, 'previousTripIds' | 'viewport'> & { viewport: Viewport | null };

const EMPTY_SELECTION: MarkerSelection<StationOffer> = { vehicles: [], stops: [], offers: [], rider: null, dots: [] };

/** Runs `selectMarkers` whenever its input changes, each time on the result before. */
export function useMarkerSelection(props: Input): MarkerSelection<StationOffer> {
  const { viewport, vehicles, stops, offers, riderPosition, selectedId } = props;
  const input = useMemo(
    () => viewport && { viewport, vehicles, stops, offers, riderPosition, selectedId },
    [viewport, vehicles, stops, offers, riderPosition, selectedId],
  );
  const [state, setState] = useState({ input: null as typeof input, selection: EMPTY_SELECTION });
  if (input === null || input === state.input) return state.selection;

  const previousTripIds = new Set(state.selection.vehicles.map(({ item }) => item.tripId));
  const selection = selectMarkers({ ...input, previousTripIds });
  setState({ input, selection });
  return selection;
}
