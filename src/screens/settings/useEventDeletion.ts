import { useEffect, useState } from 'react';
import type { Place, TripEvent } from '../../domain/profile/types';
import { SECOND_MS } from '../../domain/time/duration';
import { useAppDispatch } from '../../store/hooks';
import { upsertPlace } from '../../store/placesSlice';
import { deleteTripEvent } from '../../store/tripActions';
import { addTripEvent } from '../../store/tripEventsSlice';

const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

export interface HistoryEntry {
  event: TripEvent;
  /** Undefined when the stored Place was invalid. */
  place: Place | undefined;
}

interface EventDeletion {
  deleteEntry(entry: HistoryEntry): void;
  /** Restores the last deleted event, with the learned Place that went with it. Null when there is none to restore. */
  undoDeletion: (() => void) | null;
  discardUndo(): void;
}

export function useEventDeletion(): EventDeletion {
  const dispatch = useAppDispatch();
  const [deletedEntry, setDeletedEntry] = useState<HistoryEntry | null>(null);

  useEffect(() => {
    if (deletedEntry === null) return undefined;
    const timer = setTimeout(() => setDeletedEntry(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [deletedEntry]);

  function restoreEntry({ event, place }: HistoryEntry): void {
    if (place) dispatch(upsertPlace(place));
    dispatch(addTripEvent(event));
    setDeletedEntry(null);
  }

  return {
    deleteEntry(entry) {
      dispatch(deleteTripEvent(entry.event.id));
      setDeletedEntry(entry);
    },
    undoDeletion: deletedEntry && (() => restoreEntry(deletedEntry)),
    discardUndo: () => setDeletedEntry(null),
  };
}
