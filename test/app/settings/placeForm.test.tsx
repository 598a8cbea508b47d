import { screen } from '@testing-library/react-native';
import { buildJanuaryTrips, GYM, HOME, THUN } from '../../support/profileBuilders';
import { openTab, pressControl, readStoredProfile, renderApp, typeText } from '../../support/renderApp';
import { createScriptedLocationSource } from '../../support/scriptedFakes';

async function openSettingsRow(name: string | RegExp, options = {}) {
  const profile = { places: [HOME, GYM, THUN], tripEvents: buildJanuaryTrips(THUN, [4, 5]) };
  const dependencies = await renderApp({ profile, ...options });
  await openTab('Settings');
  await pressControl(name);
  return dependencies;
}

async function addSpiezAs(kindName: string) {
  const dependencies = await openSettingsRow('Add a place');
  await typeText('Stop', 'Spi');
  await pressControl('Spiez');
  await pressControl(kindName, 'radio');
  await pressControl('Save');
  return dependencies;
}

test('adds a work Place from a stop', async () => {
  await addSpiezAs('Work');

  expect(screen.getByRole('button', { name: 'Work, Spiez' })).toBeOnTheScreen();
});

test('replaces the home Place only after a confirmation', async () => {
  const dependencies = await addSpiezAs('Home');
  expect((await readStoredProfile(dependencies)).places).toEqual([HOME, GYM, THUN]);

  await pressControl('Replace');

  expect(screen.getByRole('button', { name: /^Home, / })).toHaveAccessibleName('Home, Spiez');
});

test('renames a Place', async () => {
  await openSettingsRow(/^Gym, /);

  await typeText('Name', '  Climbing ');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Climbing, Bern Wankdorf' })).toBeOnTheScreen();
});

test('converts a learned Place and keeps its trips', async () => {
  const dependencies = await openSettingsRow('Thun, Learned');

  await typeText('Name', 'Parents');
  await pressControl('Save');

  expect(await readStoredProfile(dependencies)).toMatchObject({
    places: [HOME, GYM, { id: 'thun', kind: 'custom', label: 'Parents' }],
    tripEvents: [{ destPlaceId: 'thun' }, { destPlaceId: 'thun' }],
  });
});

test.each([
  ['   ', 'Enter a name'],
  ['home', 'You already have a place with this name'],
])('rejects the name "%s"', async (label, expectedError) => {
  await openSettingsRow(/^Gym, /);

  await typeText('Name', label);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('deletes a Place with its trips after naming their count', async () => {
  const dependencies = await openSettingsRow('Thun, Learned');
  await pressControl('Delete place');
  expect(screen.getByText('This also deletes your 2 trips there.')).toBeOnTheScreen();

  await pressControl('Delete');

  expect(await readStoredProfile(dependencies)).toMatchObject({ places: [HOME, GYM], tripEvents: [] });
});

describe('leaving with a typed name', () => {
  async function leaveAfterTyping() {
    await openSettingsRow(/^Gym, /);
    await typeText('Name', 'Climbing');
    await pressControl('Back');
  }

  test('keeps the text on cancel', async () => {
    await leaveAfterTyping();

    await pressControl('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Climbing');
  });

  test('keeps the stored name on discard', async () => {
    await leaveAfterTyping();

    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Gym, Bern Wankdorf' })).toBeOnTheScreen();
  });
});

describe('"Use my current position"', () => {
  test('moves the Place and keeps its stop', async () => {
    const locationSource = createScriptedLocationSource({ position: { lat: 46.920012, lon: 7.410049 } });
    const dependencies = await openSettingsRow(/^Home, /, { locationSource });

    await pressControl(/^Use my current position/, 'switch');
    await pressControl('Save');

    expect((await readStoredProfile(dependencies)).places[0]).toEqual({ ...HOME, lat: 46.92, lon: 7.41 });
  });

  test.each([
    ['without access', { access: 'denied', accessAfterRequest: 'denied' }, /^Allow location access/],
    ['with a cached fix only', { reportsFix: false }, /^Finding your position/],
    ['with approximate location', { accuracyMeters: 3000 }, /^Your position is too imprecise/],
  ])('cannot be saved %s', async (_name, locationOptions, expectedMessage) => {
    await openSettingsRow(/^Home, /, { locationSource: createScriptedLocationSource(locationOptions) });

    await pressControl(/^Use my current position/, 'switch');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
