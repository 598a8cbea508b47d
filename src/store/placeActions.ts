import { findReplacedPlace } from '../domain/profile/places';
import type { Place } from '../domain/profile/types';
import type { AppThunk } from './createStore';
import { deletePlace, upsertPlace } from './placesSlice';

/** Adds or updates `place`. A home or work Place that it replaces becomes a learned Place if it has TripEvents. */
export function savePlace(place: Place): AppThunk {
  return (dispatch, getState) => {
    const { places, tripEvents } = getState();
    dispatch(upsertPlace(place));

    const replacedPlace = findReplacedPlace(places, place);
    if (replacedPlace === undefined) return;
    if (tripEvents.some((event) => event.destPlaceId === replacedPlace.id)) {
      dispatch(upsertPlace({ ...replacedPlace, kind: 'learned', label: replacedPlace.stopName }));
    } else {
      dispatch(deletePlace(replacedPlace.id));
    }
  };
}
