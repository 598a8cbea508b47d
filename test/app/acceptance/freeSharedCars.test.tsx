import { screen } from '@testing-library/react-native';
import { buildSharedCar } from '../../support/feedBuilders';
import { openTab, renderApp } from '../../support/renderApp';
import { createScriptedSharedMobilityApi } from '../../support/scriptedFakes';

describe('acceptance check 7: free shared cars', () => {
  test('lists the 3 free cars by distance, and not the 2 booked ones', async () => {
    const cars = [
      buildSharedCar({ stationName: 'Wankdorf', distanceMeters: 1800 }),
      buildSharedCar({ stationName: 'Rathaus', distanceMeters: 100, available: false }),
      buildSharedCar({ stationName: 'Casino', distanceMeters: 240 }),
      buildSharedCar({ stationName: 'Lorraine', distanceMeters: 900, available: false }),
      buildSharedCar({ stationName: 'Kursaal', distanceMeters: 710 }),
    ];
    await renderApp({ sharedMobilityApi: createScriptedSharedMobilityApi({ cars }) });

    await openTab('Map');

    expect(screen.getByRole('heading', { name: 'Nearest free shared cars' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /on foot$/ }).map(({ props }) => props.accessibilityLabel)).toEqual([
      'Casino, Mobility, 1 free, 240 m · 3\u00a0min on foot',
      'Kursaal, Mobility, 1 free, 710 m · 9\u00a0min on foot',
      'Wankdorf, Mobility, 1 free, 1.8 km · 23\u00a0min on foot',
    ]);
  });
});
