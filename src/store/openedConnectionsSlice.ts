import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OpenedConnection } from '../domain/profile/types';
import { getExpectedArrival } from '../domain/timetable/delay';
import { getJourneyKey } from '../domain/timetable/mergeConnections';
import { clearHistory } from './clearHistory';

const MAX_OPENED_CONNECTION_COUNT = 10;

const initialState: OpenedConnection[] = [];

/** The connections that the rider has opened, newest first. */
export const openedConnectionsSlice = createSlice({
  name: 'openedConnections',
  initialState,
  reducers: {
    openConnection: {
      prepare: ({ openedConnection, now }: { openedConnection: OpenedConnection; now: Date }) => ({
        payload: { openedConnection, nowMs: now.getTime() },
      }),
      reducer(entries, { payload }: PayloadAction<{ openedConnection: OpenedConnection; nowMs: number }>) {
        const otherEntries = entries
          .filter(({ connection }) => connection.id !== payload.openedConnection.connection.id)
          .filter(({ connection }) => Date.parse(getExpectedArrival(connection)) > payload.nowMs);
        return [payload.openedConnection, ...otherEntries].slice(0, MAX_OPENED_CONNECTION_COUNT);
      },
    },
    updateOpenedConnection(entries, { payload }: PayloadAction<Pick<OpenedConnection, 'connection' | 'fetchedAt'>>) {
      const entry = entries.find(({ connection }) => getJourneyKey(connection) === getJourneyKey(payload.connection));
      if (entry) Object.assign(entry, payload);
    },
    dismissOpenedConnections: (entries, { payload: connectionIds }: PayloadAction<string[]>) =>
      entries.filter(({ connection }) => !connectionIds.includes(connection.id)),
  },
  extraReducers: (builder) => {
    builder.addCase(clearHistory, () => initialState);
  },
});

export const { openConnection, updateOpenedConnection, dismissOpenedConnections } = openedConnectionsSlice.actions;
