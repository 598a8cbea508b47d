import { Platform } from 'react-native';
import type { AppDependencies } from '../src/AppDependencies';
import { NATIVE_FORM_SHEET } from '../src/platform/formSheet';
import { createServices } from '../src/services/createServices';
import { writeProfile } from '../src/store/persistence/profileStorage';
import { FakeDateTimePicker } from './datePicker/FakeDateTimePicker';
import type { DevControls } from './DevControls';
import { createFakeLocationSource } from './device/createFakeLocationSource';
import { createFakeNetworkMonitor } from './device/createFakeNetworkMonitor';
import { createMemoryStorage } from './device/createMemoryStorage';
import { createRunningClock } from './device/createRunningClock';
import { FAKE_FORM_SHEET } from './formSheet/fakeFormSheet';
import { FakeMap } from './map/FakeMap';
import type { DevSettings } from './parseDevSettings';
import { createDemoProviders, createLiveProviders } from './providers/createProviders';
import { injectFaults } from './providers/injectFaults';
import { goOfflineAfterConnections, OFFLINE_CACHE_AGE_MINUTES } from './scenarios/goOfflineAfterConnections';
import { createScenario } from './scenarios/scenarios';

/** Set by `npm run dev:live`. */
const USES_LIVE_PROVIDERS = process.env.EXPO_PUBLIC_DEV_PROVIDERS === 'live';

/** The real services with stand-ins for the device and, unless they are live, the providers. Sets `perronDev`. */
export async function createDevDependencies(settings: DevSettings): Promise<AppDependencies> {
  if (USES_LIVE_PROVIDERS && settings.now) throw new Error('Parameter now is not supported with live providers');
  const startTime = settings.now ?? new Date();
  const scenario = createScenario(settings.scenario, startTime);
  const { places, tripEvents, learningEnabled, goesOffline } = scenario;

  const storage = createMemoryStorage();
  await writeProfile(storage, { places, tripEvents, settings: { learningEnabled } });

  const { getCurrentTime, advanceClock } = createRunningClock(startTime);
  if (goesOffline) advanceClock(-OFFLINE_CACHE_AGE_MINUTES);
  const locationSource = createFakeLocationSource(scenario.locationAccess, scenario.position);
  const networkMonitor = createFakeNetworkMonitor();
  let { faultMode } = scenario;
  const controls: DevControls = {
    setFaultMode(mode) {
      faultMode = mode;
    },
    setOnline: networkMonitor.setOnline,
    setPosition: locationSource.setPosition,
    advanceClock,
  };
  globalThis.perronDev = controls;

  const providers = USES_LIVE_PROVIDERS
    ? createLiveProviders()
    : createDemoProviders(settings, scenario, getCurrentTime);
  const fetch = injectFaults(providers.fetch, () => (networkMonitor.getStatus().isOnline ? faultMode : 'fail'));
  const services = createServices({
    ...providers,
    fetch: goesOffline ? goOfflineAfterConnections(fetch, controls) : fetch,
    getCurrentTime,
    isCellular: () => networkMonitor.getStatus().isCellular,
  });
  return {
    ...services,
    locationSource,
    networkMonitor,
    storage,
    getCurrentTime,
    MapView: FakeMap,
    DateTimePicker: FakeDateTimePicker,
    formSheet: Platform.OS === 'web' ? FAKE_FORM_SHEET : NATIVE_FORM_SHEET,
  };
}
