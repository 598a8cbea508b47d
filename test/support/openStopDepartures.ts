import { BERN, buildHabitProfile } from './builders';
import { pressControl, renderApp } from './renderApp';
import { createScriptedLocationSource, createScriptedTimetableApi } from './scriptedFakes';

/** Starts the app at Bern station and opens its departures from Home. `api` replaces methods of the timetable. */
export async function openStopDepartures({ departures = [], trip = null, api = {}, ...appOptions } = {}) {
  const dependencies = await renderApp({
    timetableApi: { ...createScriptedTimetableApi({ departures, trip, nearbyStops: [BERN] }), ...api },
    locationSource: createScriptedLocationSource({ position: BERN }),
    profile: buildHabitProfile(),
    ...appOptions,
  });
  await pressControl(/Departures from Bern/);
  return dependencies;
}
