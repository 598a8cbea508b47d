import { screen } from '@testing-library/react-native';
import { searchDestination } from '../support/flows';
import { openTab, pressControl, renderApp } from '../support/renderApp';
import { createTestMap } from '../support/TestMap';

function throwRenderError() {
  throw new Error('Scripted render error');
}

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

test('keeps the other tabs usable when a tab fails to render', async () => {
  await renderApp({ MapView: throwRenderError });
  await openTab('Map');
  expect(screen.getByText('Something went wrong on this screen')).toBeOnTheScreen();

  await openTab('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('renders the screen again on Retry', async () => {
  const MapView = jest.fn(throwRenderError);
  await renderApp({ MapView });
  await openTab('Map');
  MapView.mockImplementation(createTestMap().MapView);

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Show my location' })).toBeOnTheScreen();
});

test('offers the way back from a page that fails to render', async () => {
  await renderApp({ DateTimePicker: throwRenderError });
  await searchDestination();
  await pressControl(/^Date and time/);

  await pressControl('Back');

  expect(screen.getByText('Search a trip once and the app will start learning')).toBeOnTheScreen();
});
