import { act } from '@testing-library/react-native';
import { Chip } from '../../../src/components/Chip';
import { StopMarker } from '../../../src/screens/map/canvas/StopMarker';
import { VehicleMarker } from '../../../src/screens/map/canvas/VehicleMarker';
import { BERN } from '../../support/builders';
import { buildVehicle } from '../../support/mapBuilders';
import { buildReport, openMap, POLL_INTERVAL_MS, queryMarker } from '../../support/openMap';
import { advanceTime, openTab, setAppState } from '../../support/renderApp';

// Each component keeps its implementation, and counts its renders.
function mockWithRenderCount(modulePath: string, componentName: string) {
  const actualModule = jest.requireActual(modulePath);
  return { ...actualModule, [componentName]: jest.fn(actualModule[componentName]) };
}
jest.mock('../../../src/components/Chip', () => mockWithRenderCount('../../../src/components/Chip', 'Chip'));
jest.mock('../../../src/screens/map/canvas/StopMarker', () =>
  mockWithRenderCount('../../../src/screens/map/canvas/StopMarker', 'StopMarker'),
);
jest.mock('../../../src/screens/map/canvas/VehicleMarker', () =>
  mockWithRenderCount('../../../src/screens/map/canvas/VehicleMarker', 'VehicleMarker'),
);

const TRAM = buildVehicle();
const BUS = buildVehicle({ tripId: 'bus', mode: 'bus', line: '10', lat: 46.945, estimated: false });

describe('between two polls', () => {
  test('moves a marker along its segment', async () => {
    const { map } = await openMap({ vehicles: [TRAM] });

    await advanceTime(12_000);

    expect(map.moveMarker).toHaveBeenLastCalledWith('trip-1', { lat: 46.9489, lon: expect.closeTo(7.4397, 4) });
  });

  test('does not render the map', async () => {
    const { map } = await openMap({ vehicles: [TRAM] });
    map.renderCount = 0;

    await advanceTime(12_000);

    expect(map.renderCount).toBe(0);
  });

  test('does not move a measured position', async () => {
    const { map } = await openMap({ vehicles: [BUS] });

    await advanceTime(12_000);

    expect(map.moveMarker).not.toHaveBeenCalled();
  });

  test('shows a result that the feed announces', async () => {
    const { vehicleFeed } = await openMap();
    vehicleFeed.getPositions.mockResolvedValue(buildReport({ vehicles: [TRAM] }));

    act(() => vehicleFeed.subscribe.mock.lastCall[0]());
    await advanceTime();

    expect(queryMarker(/^Tram 9/)).toBeOnTheScreen();
  });
});

describe('a poll', () => {
  async function pollWithDelayedBus() {
    const { vehicleFeed } = await openMap({ vehicles: [TRAM, BUS], stops: [BERN] });
    const vehicles = [buildVehicle({ lon: 7.4399 }), { ...BUS, delayMin: 2 }];
    vehicleFeed.getPositions.mockResolvedValue(buildReport({ vehicles }));
    [Chip, StopMarker, VehicleMarker].forEach((component) => jest.mocked(component).mockClear());
    await advanceTime(POLL_INTERVAL_MS);
  }

  test('renders only the vehicle whose appearance changed', async () => {
    await pollWithDelayedBus();

    expect(jest.mocked(VehicleMarker).mock.calls.map(([{ label }]) => label)).toEqual(['10']);
  });

  test('renders no stop and no layer chip', async () => {
    await pollWithDelayedBus();

    expect(StopMarker).not.toHaveBeenCalled();
    expect(Chip).not.toHaveBeenCalled();
  });
});

describe.each([
  { state: 'on another tab', hide: () => openTab('Settings'), show: () => openTab('Map') },
  { state: 'in the background', hide: () => setAppState('background'), show: () => setAppState('active') },
])('$state', ({ hide, show }) => {
  async function hideMap() {
    const app = await openMap({ vehicles: [TRAM] });
    await hide();
    app.vehicleFeed.getPositions.mockClear();
    app.map.moveMarker.mockClear();
    await advanceTime(2 * POLL_INTERVAL_MS);
    return app;
  }

  test('does not poll', async () => {
    const { vehicleFeed } = await hideMap();

    expect(vehicleFeed.getPositions).not.toHaveBeenCalled();
  });

  test('moves no marker', async () => {
    const { map } = await hideMap();

    expect(map.moveMarker).not.toHaveBeenCalled();
  });

  test('polls at once on return', async () => {
    const { vehicleFeed } = await hideMap();

    await show();

    expect(vehicleFeed.getPositions).toHaveBeenCalledTimes(1);
  });
});
