import { v4 as createUuid } from 'uuid';
import { roundPosition, type Position } from '../domain/geometry/position';
import { findReachedDestination, isArrivalLogged, mergeOpenings } from '../domain/profile/arrivals';
import { createPlaceEndpoint } from '../domain/profile/createPlaceEndpoint';
import { createLearnedPlace, findPlace } from '../domain/profile/places';
import { createTripEvent } from '../domain/profile/tripEvents';
import type { HomeOpening, TripEvent } from '../domain/profile/types';
import type { Endpoint } from '../domain/timetable/types';
import type { AppThunk } from './createStore';
import { setHomeOpening } from './homeOpeningSlice';
import { deletePlace, upsertPlace } from './placesSlice';
import { addTripEvent, removeTripEvent } from './tripEventsSlice';

interface TripInput {
  origin: Position;
  destination: Endpoint;
  tripTime: Date;
  connectionId: string | null;
  source: TripEvent['source'];
  now: Date;
}

interface HomeOpeningInput {
  position: Position;
  offeredDestinations: Endpoint[];
  now: Date;
}

/** Logs nothing when learning is off, or when `destination` is neither a stop nor at a Place. */
export function logTrip({ destination, now, ...trip }: TripInput): AppThunk {
  return (dispatch, getState) => {
    const { places, tripEvents, settings } = getState();
    const knownPlace = findPlace(places, destination);
    if (!settings.learningEnabled || (knownPlace === undefined && destination.stopId === null)) return;

    const place = knownPlace ?? createLearnedPlace(createUuid(), destination, now);
    const event = createTripEvent({ ...trip, id: createUuid(), destPlaceId: place.id, createdAt: now });
    if (event.source === 'arrival' && isArrivalLogged(tripEvents, event)) return;

    if (knownPlace === undefined) dispatch(upsertPlace(place));
    dispatch(addTripEvent(event));
    dispatch(deleteUnusedLearnedPlaces(tripEvents));
  };
}

/** Logs an arrival if the rider has reached a destination of the previous opening. Repeating a call changes nothing. */
export function recordHomeOpening({ position, offeredDestinations, now }: HomeOpeningInput): AppThunk {
  return (dispatch, getState) => {
    const { homeOpening: previous, settings } = getState();
    if (!settings.learningEnabled) return;

    const current = { position: roundPosition(position), offeredDestinations, openedAt: now.toISOString() };
    if (previous !== null) dispatch(logArrival(previous, current));
    dispatch(setHomeOpening(previous === null ? current : mergeOpenings(previous, current, getState().places)));
  };
}

export function deleteTripEvent(eventId: string): AppThunk {
  return (dispatch, getState) => {
    const { tripEvents } = getState();
    dispatch(removeTripEvent(eventId));
    dispatch(deleteUnusedLearnedPlaces(tripEvents));
  };
}

function logArrival(previous: HomeOpening, current: HomeOpening): AppThunk {
  return (dispatch, getState) => {
    const reached = findReachedDestination(previous, current);
    if (reached === undefined) return;
    // A tap on the way back creates a Place at the same position, but with the last stop of that connection.
    const { places } = getState();
    const place = findPlace(places, reached) ?? findPlace(places, { ...reached, stopId: null });
    const destination = place ? createPlaceEndpoint(place) : reached;
    const tripTime = new Date(previous.openedAt);
    const origin = previous.position;
    dispatch(logTrip({ origin, destination, tripTime, connectionId: null, source: 'arrival', now: tripTime }));
  };
}

/** Considers only the destinations of `previousEvents`, so that an unreadable history deletes no Place. */
function deleteUnusedLearnedPlaces(previousEvents: TripEvent[]): AppThunk {
  return (dispatch, getState) => {
    const { places, tripEvents } = getState();
    const previousPlaceIds = new Set(previousEvents.map((event) => event.destPlaceId));
    const usedPlaceIds = new Set(tripEvents.map((event) => event.destPlaceId));
    places
      .filter(({ id, kind }) => kind === 'learned' && previousPlaceIds.has(id) && !usedPlaceIds.has(id))
      .forEach(({ id }) => dispatch(deletePlace(id)));
  };
}
