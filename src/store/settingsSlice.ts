import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../domain/profile/defaultSettings';
import type { Settings } from '../domain/profile/types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, { payload: changes }: PayloadAction<Partial<Settings>>) => ({ ...settings, ...changes }),
  },
});

export const { updateSettings } = settingsSlice.actions;
