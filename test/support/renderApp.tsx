import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { NATIVE_FORM_SHEET } from '../../src/platform/formSheet';
import { readProfile, writeProfile } from '../../src/store/persistence/profileStorage';
import { toInstant } from './builders';
import {
  createScriptedDisruptionFeed,
  createScriptedLocationSource,
  createScriptedNetworkMonitor,
  createScriptedSharedMobilityApi,
  createScriptedStorage,
  createScriptedTimetableApi,
  createScriptedVehicleFeed,
} from './scriptedFakes';
import { TestDateTimePicker } from './TestDateTimePicker';
import { createTestMap } from './TestMap';

const appStateListeners = new Set();

/** Advances the fake clock, and lets the requests and renders that this causes finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start a request whose result starts the next one.
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/**
 * Renders the whole app on fake timers. `now` is an ISO instant, `profile` is stored before the start, and any other
 * option replaces that dependency. Returns the dependencies.
 */
export async function renderApp({ now = toInstant('08:00'), profile = {}, language = 'en', ...overrides } = {}) {
  // Loopback servers need the real event loop.
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language }]);
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const dependencies = {
    timetableApi: createScriptedTimetableApi(),
    vehicleFeed: createScriptedVehicleFeed(),
    disruptionFeed: createScriptedDisruptionFeed(),
    sharedMobilityApi: createScriptedSharedMobilityApi(),
    locationSource: createScriptedLocationSource(),
    networkMonitor: createScriptedNetworkMonitor(),
    storage: createScriptedStorage(),
    getCurrentTime: () => new Date(),
    MapView: createTestMap().MapView,
    DateTimePicker: TestDateTimePicker,
    formSheet: NATIVE_FORM_SHEET,
    ...overrides,
  };
  await writeProfile(dependencies.storage, profile);
  render(<App dependencies={dependencies} />);
  await advanceTime();
  return dependencies;
}

/** Closes the app and starts it again on the same storage. */
export async function restartApp({ storage }, options = {}) {
  screen.unmount();
  return renderApp({ now: new Date().toISOString(), storage, ...options });
}

export async function readStoredProfile({ storage }) {
  const { profile } = await readProfile(storage);
  return { places: [], tripEvents: [], ...profile };
}

export async function setAppState(state: 'active' | 'background') {
  act(() => {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  });
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function openTab(tab: 'Home' | 'Map' | 'Traffic' | 'Settings') {
  fireEvent.press(screen.getByTestId(`tab-${tab}`));
  await advanceTime();
}

/** Types into the field with `label`, and waits for the autocomplete. */
export async function typeText(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(250);
}
