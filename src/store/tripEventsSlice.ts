import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { insertTripEvent } from '../domain/profile/tripEvents';
import type { TripEvent } from '../domain/profile/types';
import { clearHistory } from './clearHistory';
import { deletePlace } from './placesSlice';

const initialState: TripEvent[] = [];

export const tripEventsSlice = createSlice({
  name: 'tripEvents',
  initialState,
  reducers: {
    // Reading the draft would create a proxy for each of up to 2,000 events.
    addTripEvent: (tripEvents, { payload: event }: PayloadAction<TripEvent>) =>
      insertTripEvent(original(tripEvents) ?? tripEvents, event),
    removeTripEvent: (tripEvents, { payload: eventId }: PayloadAction<string>) =>
      tripEvents.filter(({ id }) => id !== eventId),
  },
  extraReducers: (builder) => {
    builder
      .addCase(deletePlace, (tripEvents, { payload: placeId }) =>
        tripEvents.filter((event) => event.destPlaceId !== placeId),
      )
      .addCase(clearHistory, () => initialState);
  },
});

export const { addTripEvent, removeTripEvent } = tripEventsSlice.actions;
