import { findConnections } from '../../../src/services/timetable/findConnections';
import { buildDirectConnection } from '../../support/builders';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';

const train = buildDirectConnection({ depart: '08:10' });
const boat = buildDirectConnection({ depart: '08:15', mode: 'boat' });
const laterTrain = buildDirectConnection({ depart: '08:20' });
const request = {
  from: '8507000',
  to: '8507100',
  dateTime: new Date(0),
  isArrivalTime: false,
  modes: ['train'],
  limit: 2,
};

test('makes one request when no connection has a boat leg', async () => {
  const timetableApi = createScriptedTimetableApi({ connections: [train] });

  await findConnections(timetableApi, request);

  expect(timetableApi.getConnections).toHaveBeenCalledTimes(1);
});

test('requests again without boats when the filter leaves too few connections', async () => {
  const timetableApi = createScriptedTimetableApi();
  timetableApi.getConnections.mockResolvedValueOnce([train, boat]).mockResolvedValueOnce([train, laterTrain]);

  const { connections } = await findConnections(timetableApi, request);

  expect(timetableApi.getConnections.mock.lastCall[0].modes).toEqual(['train']);
  expect(connections).toEqual([train, laterTrain]);
});
