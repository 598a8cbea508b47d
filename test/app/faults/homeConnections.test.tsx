import { screen } from '@testing-library/react-native';
import { createTimetableApi } from '../../../src/services/timetable/createTimetableApi';
import { buildHabitProfile, toInstant } from '../../support/builders';
import { defineFaultTests } from '../../support/faults/defineFaultTests';
import { renderApp } from '../../support/renderApp';
import { buildProviderConnection, buildProviderRide } from '../../support/timetableFixtures';

defineFaultTests({
  openScreen: (baseUrl, environment) =>
    renderApp({ profile: buildHabitProfile(), timetableApi: createTimetableApi({ baseUrl, ...environment }) }),
  getBody(_url, delay) {
    const ride = buildProviderRide({ from: { departure: toInstant('08:10'), delay } });
    return JSON.stringify({ connections: [buildProviderConnection([ride])], stations: [], stationboard: [] });
  },
  queryData: (delay) => screen.queryByLabelText(new RegExp(`departs 08:10, ${delay} minutes late`)),
  firstData: 2,
  updatedData: 5,
  refreshIntervalMs: 60_000,
});
