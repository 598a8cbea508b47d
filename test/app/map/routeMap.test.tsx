import { screen } from '@testing-library/react-native';
import { buildConnection, buildLeg, buildWalk, SPIEZ, THUN } from '../../support/builders';
import { openConnection, searchDestination } from '../../support/flows';
import { openStopDepartures } from '../../support/openStopDepartures';
import { pressControl, renderApp } from '../../support/renderApp';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';
import { createTestMap } from '../../support/TestMap';

const CONNECTION = buildConnection(
  buildWalk({ depart: '08:01', arrive: '08:10' }),
  buildLeg(),
  buildLeg({ from: THUN, to: SPIEZ, mode: 'bus', line: '1', depart: '08:36', arrive: '08:56' }),
);

async function showConnectionOnMap() {
  const map = createTestMap();
  await renderApp({ timetableApi: createScriptedTimetableApi({ connections: [CONNECTION] }), MapView: map.MapView });
  await searchDestination('Spiez');
  await openConnection();
  await pressControl('Show on map');
  return map;
}

test("draws each leg in its mode's colour, and the walk dashed", async () => {
  const map = await showConnectionOnMap();

  expect(map.props.polylines).toMatchObject([
    { color: '#6A6A6A', isDashed: true },
    { color: '#C8102E', isDashed: false },
    { color: '#1F5FBF', isDashed: false },
  ]);
});

test('has the first stop, the transfer and the last stop in view', async () => {
  const map = await showConnectionOnMap();

  expect(map.getMarkerLabels()).toEqual(expect.arrayContaining(['Bern', 'Thun', 'Spiez']));
});

test('zooms in on a ride that is pressed', async () => {
  const map = await showConnectionOnMap();

  await pressControl('Bus 1, to Spiez, 08:36 – 08:56');

  expect(map.getMarkerLabels()).toEqual(['Thun', 'Spiez', 'Your location']);
});

test('returns to the connection', async () => {
  await showConnectionOnMap();

  await pressControl('Back');

  expect(screen.queryByTestId('map')).toBeNull();
});

test('centres on the stop of a departure board', async () => {
  const map = createTestMap();
  await openStopDepartures({ MapView: map.MapView });

  await pressControl('Show on map');

  expect(map.camera).toEqual({ center: { lat: expect.closeTo(46.9489, 6), lon: 7.4391 }, zoom: 16 });
});

test('explains a build without a Maps key', async () => {
  await openStopDepartures({ MapView: null });

  await pressControl('Show on map');

  expect(screen.getByText('The map is unavailable in this build')).toBeOnTheScreen();
});
