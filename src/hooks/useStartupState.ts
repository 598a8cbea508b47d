import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import type { AppDependencies } from '../AppDependencies';
import { ICON_FONT_ASSETS } from '../components/Icon';
import type { AppStore } from '../store/createStore';
import { loadStore } from '../store/loadStore';
import { FONT_ASSETS } from '../theme/typography';
import { createQueryClient } from './queries/createQueryClient';
import { persistQueryCache, restoreQueryCache } from './queries/queryPersistence';
import { readLocationState, type LocationState } from './useDeviceLocation';

interface StartupState {
  store: AppStore;
  queryClient: QueryClient;
  locationState: LocationState;
}

async function loadStartupState({ storage, locationSource, networkMonitor }: AppDependencies): Promise<StartupState> {
  const queryClient = createQueryClient(networkMonitor);
  const [store, locationState] = await Promise.all([
    loadStore(storage),
    readLocationState(locationSource),
    restoreQueryCache(queryClient, storage),
  ]);
  return { store, queryClient, locationState };
}

/** Everything that the first frame needs, or null while it loads. None of it needs the network or a GPS fix. */
export function useStartupState(dependencies: AppDependencies): StartupState | null {
  const [startupState, setStartupState] = useState<StartupState | null>(null);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });

  useEffect(() => {
    void loadStartupState(dependencies).then(setStartupState);
  }, [dependencies]);

  useEffect(
    () => (startupState ? persistQueryCache(startupState.queryClient, dependencies.storage) : undefined),
    [startupState, dependencies],
  );

  return areFontsLoaded || fontError ? startupState : null;
}
