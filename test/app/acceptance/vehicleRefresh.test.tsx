import { screen } from '@testing-library/react-native';
import { buildVehicle } from '../../support/mapBuilders';
import { buildReport, openMap } from '../../support/openMap';
import { advanceTime } from '../../support/renderApp';

describe('acceptance check 8: vehicle refresh', () => {
  test('refreshes the positions after 15 s', async () => {
    const { vehicleFeed, map } = await openMap({ vehicles: [buildVehicle({ lon: 7.4391 })] });
    vehicleFeed.getPositions.mockResolvedValue(buildReport({ vehicles: [buildVehicle({ lon: 7.44 })] }));
    const getLongitude = () => map.props.markers.find(({ id }) => id === 'trip-1').position.lon;

    await advanceTime(14_900);
    expect(getLongitude()).toBe(7.4391);

    await advanceTime(100);
    expect(getLongitude()).toBe(7.44);
  });

  test('draws an estimated vehicle with a dashed outline', async () => {
    await openMap({ vehicles: [buildVehicle({ estimated: true })] });

    expect(screen.getByTestId('vehicle-outline').props.strokeDasharray).toHaveLength(2);
  });

  test('draws a measured vehicle with a solid outline', async () => {
    await openMap({ vehicles: [buildVehicle({ estimated: false })] });

    expect(screen.getByTestId('vehicle-outline').props.strokeDasharray).toBeFalsy();
  });
});
