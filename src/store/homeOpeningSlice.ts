import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HomeOpening } from '../domain/profile/types';
import { clearHistory } from './clearHistory';
import { deletePlace } from './placesSlice';
import { updateSettings } from './settingsSlice';

export const homeOpeningSlice = createSlice({
  name: 'homeOpening',
  initialState: null as HomeOpening | null,
  reducers: {
    setHomeOpening: (_previous, { payload: opening }: PayloadAction<HomeOpening>) => opening,
  },
  extraReducers: (builder) => {
    builder
      .addCase(clearHistory, () => null)
      // An arrival at a deleted Place that the opening offered would create the Place again.
      .addCase(deletePlace, () => null)
      .addCase(updateSettings, (opening, { payload: changes }) => (changes.learningEnabled === false ? null : opening));
  },
});

export const { setHomeOpening } = homeOpeningSlice.actions;
