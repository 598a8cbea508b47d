import { fireEvent, screen } from '@testing-library/react-native';
import { buildDirectConnection, buildPlace, KOENIZ } from '../../support/builders';
import { getDepartureTimes, searchDestination } from '../../support/flows';
import { advanceTime, pressControl, renderApp, typeText } from '../../support/renderApp';
import { createScriptedLocationSource, createScriptedTimetableApi } from '../../support/scriptedFakes';

/** Types `text` and presses the search key before the autocomplete has answered. */
async function submitText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(250);
}

describe('the search key', () => {
  test('chooses the first stop for the submitted text, not for an earlier one', async () => {
    await renderApp();
    await pressControl('Search');
    await typeText('To', 'Th');

    await submitText('To', 'Spi');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Spiez');
  });

  test('chooses the Place with the submitted label', async () => {
    await renderApp({ profile: { places: [buildPlace({ stop: KOENIZ, label: 'Home', kind: 'home' })] } });
    await pressControl('Search');

    await submitText('To', 'home ');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Home');
  });

  test('chooses nothing for text that is typed after it found no stop', async () => {
    await renderApp();
    await pressControl('Search');
    await submitText('To', 'Xyz');

    await typeText('To', 'Th');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Th');
  });

  test('chooses the first stop in the origin picker', async () => {
    await renderApp({ locationSource: createScriptedLocationSource({ access: 'denied' }) });
    await pressControl('Choose a starting point');

    await submitText('Stop', 'Ber');

    expect(screen.getByRole('button', { name: 'Departures from Bern' })).toBeOnTheScreen();
  });
});

test('ignores text that the keyboard commits to a field after it lost the focus', async () => {
  await renderApp({ locationSource: createScriptedLocationSource({ access: 'denied' }) });
  await searchDestination('Thun');

  fireEvent.changeText(screen.getByLabelText('To'), 'Thun ');

  expect(screen.getByLabelText('From')).toHaveDisplayValue('');
});

test('goes back from editing a field to the results', async () => {
  await renderApp({ timetableApi: createScriptedTimetableApi({ connections: [buildDirectConnection()] }) });
  await searchDestination('Thun');
  await typeText('To', 'Sp');

  await pressControl('Back');

  expect(getDepartureTimes()).toEqual(['08:10']);
});
