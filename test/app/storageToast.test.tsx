import { screen } from '@testing-library/react-native';
import { buildDirectConnection, buildHabitProfile } from '../support/builders';
import { openConnection, searchDestination } from '../support/flows';
import { pressControl, readStoredProfile, renderApp } from '../support/renderApp';
import { createScriptedStorage, createScriptedTimetableApi } from '../support/scriptedFakes';

const SAVE_FAILED_MESSAGE = 'Your latest changes could not be saved on this phone';
const UNREADABLE_MESSAGE = /^Some saved data could not be read/;
const DAMAGED_VALUE = '{"version":1,"data":[{"id":';

function renderHome(options = {}) {
  const timetableApi = createScriptedTimetableApi({ connections: [buildDirectConnection()] });
  return renderApp({ profile: buildHabitProfile(), timetableApi, ...options });
}

describe('a failed write', () => {
  /** Logs a fourth trip while every write fails. */
  async function logTripOnFullDisk() {
    const app = await renderHome();
    const writeValue = app.storage.setItem.getMockImplementation();
    app.storage.setItem.mockRejectedValue(new Error('Disk full'));
    await openConnection();
    return { ...app, restoreWrites: () => app.storage.setItem.mockImplementation(writeValue) };
  }

  test('shows one toast', async () => {
    await logTripOnFullDisk();

    expect(screen.getAllByText(SAVE_FAILED_MESSAGE)).toHaveLength(1);
  });

  test('shows the toast again when the retry fails too', async () => {
    await logTripOnFullDisk();

    await pressControl('Retry');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('saves the trip and removes the toast when the retry succeeds', async () => {
    const app = await logTripOnFullDisk();
    app.restoreWrites();

    await pressControl('Retry');

    expect((await readStoredProfile(app)).tripEvents).toHaveLength(4);
    expect(screen.queryByText(SAVE_FAILED_MESSAGE)).toBeNull();
  });
});

describe('an unreadable history', () => {
  function renderWithDamagedHistory() {
    const storage = createScriptedStorage();
    storage.values.set('perron.tripEvents', DAMAGED_VALUE);
    return renderHome({ storage, profile: {} });
  }

  test('shows a toast above a usable Home', async () => {
    await renderWithDamagedHistory();

    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  test('removes the toast when the rider closes it', async () => {
    await renderWithDamagedHistory();

    await pressControl('Close');

    expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();
  });

  test('stays on disk after a new trip', async () => {
    const { storage } = await renderWithDamagedHistory();

    await searchDestination('Thun');
    await openConnection();

    expect(storage.values.get('perron.tripEvents')).toBe(DAMAGED_VALUE);
  });
});
