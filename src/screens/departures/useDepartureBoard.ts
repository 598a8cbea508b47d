import { useState } from 'react';
import type { IsoInstant } from '../../domain/time/duration';
import { isUpcomingDeparture } from '../../domain/timetable/departures';
import { TRANSPORT_MODES, type TransportMode } from '../../domain/timetable/modes';
import type { Departure } from '../../domain/timetable/types';
import { useDepartures } from '../../hooks/queries/useDepartures';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';

export interface DepartureBoard {
  /** Those of `selectedMode` that have not left. */
  departures: Departure[];
  /** Undefined until the first response. */
  fetchedAt: IsoInstant | undefined;
  /** True when the provider has no departure at all, as opposed to every known one having left. */
  hasNoService: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
  modes: TransportMode[];
  /** Null for every mode. */
  selectedMode: TransportMode | null;
  selectMode(mode: TransportMode | null): void;
}

/** A selected mode has its own request, to fill the board. Until it succeeds, the unfiltered board supplies the rows. */
export function useDepartureBoard(stopId: string): DepartureBoard {
  const now = useCurrentMinute();
  const [selectedMode, selectMode] = useState<TransportMode | null>(null);
  const { data: unfilteredList } = useDepartures(stopId, null, false);
  const { data: selectedList, error, refetch } = useDepartures(stopId, selectedMode, true);
  const list = selectedList ?? unfilteredList;
  return {
    departures: (list?.departures ?? []).filter(
      (departure) => isUpcomingDeparture(departure, now) && (selectedMode === null || departure.mode === selectedMode),
    ),
    fetchedAt: list?.fetchedAt,
    hasNoService: selectedList?.departures.length === 0,
    error,
    refetch,
    modes: TRANSPORT_MODES.filter((mode) => unfilteredList?.departures.some((departure) => departure.mode === mode)),
    selectedMode,
    selectMode,
  };
}
