import { screen } from '@testing-library/react-native';
import { createVehicleFeed } from '../../../src/services/vehicles/createVehicleFeed';
import { openMap } from '../../support/openMap';
import { advanceTime, pressControl } from '../../support/renderApp';

test('Retry repeats a failed request for live segments before the polling limit ends', async () => {
  const fetch = jest
    .fn(async () => new Response('{"segments":[]}'))
    .mockImplementationOnce(async () => new Response('', { status: 503 }));
  const vehicleFeed = createVehicleFeed({
    timetableBaseUrl: 'https://timetable.test',
    tripUpdatesUrl: 'https://platform.test/gtfs-rt',
    tripUpdatesToken: null,
    loadSnapshot: async () => null,
    isCellular: () => false,
    getCurrentTime: () => new Date(),
    fetch,
  });
  await openMap({ vehicleFeed });

  await pressControl('Retry');
  await advanceTime(5_000);

  expect(fetch).toHaveBeenCalledTimes(2);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
