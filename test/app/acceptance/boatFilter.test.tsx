import { screen } from '@testing-library/react-native';
import { buildDirectConnection } from '../../support/builders';
import { getDepartureTimes, searchDestination } from '../../support/flows';
import { pressControl, renderApp } from '../../support/renderApp';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';

async function searchWithOneBoat() {
  const connections = [
    buildDirectConnection({ depart: '08:10' }),
    buildDirectConnection({ depart: '08:15', mode: 'boat' }),
    buildDirectConnection({ depart: '08:20' }),
  ];
  await renderApp({ timetableApi: createScriptedTimetableApi({ connections }) });
  await searchDestination();
}

test('check 6: leaves out the connection with a boat leg by default', async () => {
  await searchWithOneBoat();

  expect(getDepartureTimes()).toEqual(['08:10', '08:20']);
});

test('check 6: includes it with a boat icon when the filter is on', async () => {
  await searchWithOneBoat();

  await pressControl('Boat', 'checkbox');

  expect(getDepartureTimes()).toEqual(['08:10', '08:15', '08:20']);
  expect(screen.getByTestId('line-badge-boat')).toBeOnTheScreen();
});
