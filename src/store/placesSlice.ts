import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '../domain/profile/types';
import { clearHistory } from './clearHistory';

const initialState: Place[] = [];

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    upsertPlace(places, { payload: place }: PayloadAction<Place>) {
      const index = places.findIndex(({ id }) => id === place.id);
      if (index === -1) places.push(place);
      else places[index] = place;
    },
    /** Also deletes the TripEvents to the Place. */
    deletePlace: (places, { payload: placeId }: PayloadAction<string>) => places.filter(({ id }) => id !== placeId),
  },
  extraReducers: (builder) => {
    builder.addCase(clearHistory, (places) => places.filter((place) => place.kind !== 'learned'));
  },
});

export const { upsertPlace, deletePlace } = placesSlice.actions;
