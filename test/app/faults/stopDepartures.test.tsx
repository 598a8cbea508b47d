import { screen } from '@testing-library/react-native';
import { createTimetableApi } from '../../../src/services/timetable/createTimetableApi';
import { toInstant } from '../../support/builders';
import { defineFaultTests } from '../../support/faults/defineFaultTests';
import { openStopDepartures } from '../../support/openStopDepartures';
import { buildProviderBoardRow } from '../../support/timetableFixtures';

defineFaultTests({
  openScreen(baseUrl, environment) {
    const { getDepartures } = createTimetableApi({ baseUrl, ...environment });
    return openStopDepartures({ api: { getDepartures } });
  },
  getBody: (_url, delay) =>
    JSON.stringify({ stationboard: [buildProviderBoardRow({ stop: { departure: toInstant('08:10'), delay } })] }),
  queryData: (delay) => screen.queryByLabelText(new RegExp(`departs 08:10, ${delay} minutes late`)),
  firstData: 2,
  updatedData: 5,
  refreshIntervalMs: 60_000,
});
