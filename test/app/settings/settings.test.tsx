import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPlace } from '../../support/builders';
import { GYM, HOME, THUN, WORK } from '../../support/profileBuilders';
import { openTab, pressControl, readStoredProfile, renderApp } from '../../support/renderApp';

async function renderSettings(profile = {}) {
  const dependencies = await renderApp({ profile });
  await openTab('Settings');
  return dependencies;
}

test('lists Places as home, work, custom, learned', async () => {
  await renderSettings({ places: [THUN, GYM, WORK, HOME] });

  const rows = screen.getAllByRole('button', { name: /^(Home|Work|Gym|Thun), / });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Home, Köniz, Zentrum',
    'Work, Bern, Bundesplatz',
    'Gym, Bern Wankdorf',
    'Thun, Learned',
  ]);
});

test('shows more than three learned Places on request', async () => {
  await renderSettings({ places: ['a', 'b', 'c', 'd'].map((id) => buildPlace({ id })) });
  expect(screen.getAllByText('Learned')).toHaveLength(3);

  await pressControl('Show more');

  expect(screen.getAllByText('Learned')).toHaveLength(4);
});

test.each([
  ['Learn from my trips', { learningEnabled: false }],
  ['Include boats', { boatsIncluded: true }],
])('stores the switch "%s"', async (name, expectedSettings) => {
  const dependencies = await renderSettings();

  await pressControl(name, 'switch');

  expect((await readStoredProfile(dependencies)).settings).toMatchObject(expectedSettings);
});

test('names the default modes after one is turned off', async () => {
  await renderSettings();

  await pressControl('Transport modes, All');
  await pressControl('Bus', 'switch');
  await pressControl('Close');

  expect(screen.getByText('Train, Tram, Cable car')).toBeOnTheScreen();
});

test('keeps the last default mode on', async () => {
  await renderSettings({ settings: { defaultModes: ['train'] } });

  await pressControl('Transport modes, Train');
  await pressControl('Train', 'switch');

  expect(screen.getByRole('switch', { name: 'Train' })).toBeChecked();
  expect(screen.getByText('Keep at least one mode on.')).toBeOnTheScreen();
});

test('links to the licence of OpenStreetMap', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await renderSettings();

  await pressControl('Data sources');
  await pressControl(/© OpenStreetMap contributors/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

test('reports a failed save, and saves on retry', async () => {
  const dependencies = await renderSettings();
  dependencies.storage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
  await pressControl('Include boats', 'switch');

  await pressControl('Retry');

  expect((await readStoredProfile(dependencies)).settings).toMatchObject({ boatsIncluded: true });
});
