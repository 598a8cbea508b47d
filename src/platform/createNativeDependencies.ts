import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import type { AppDependencies } from '../AppDependencies';
import { createServices } from '../services/createServices';
import { createNetInfoMonitor } from './createNetInfoMonitor';
import { NativeDateTimePicker } from './datePicker/NativeDateTimePicker';
import { expoLocationSource } from './expoLocationSource';
import { NATIVE_FORM_SHEET } from './formSheet';
import { loadSnapshotAsset } from './loadSnapshotAsset';
import { GoogleMap } from './map/GoogleMap';
import { hasMapsKey } from './map/hasMapsKey';
import { readServiceConfig } from './readServiceConfig';

export function createNativeDependencies(): AppDependencies {
  const networkMonitor = createNetInfoMonitor();
  const getCurrentTime = (): Date => new Date();
  const services = createServices({
    config: readServiceConfig(),
    // React Native's own fetch has no body stream. Without `credentials`, a provider's cookie could identify the phone.
    fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
    getCurrentTime,
    loadSnapshot: loadSnapshotAsset,
    isCellular: () => networkMonitor.getStatus().isCellular,
    appStore: Platform.OS === 'ios' ? 'ios' : 'android',
  });
  return {
    ...services,
    locationSource: expoLocationSource,
    networkMonitor,
    storage: AsyncStorage,
    getCurrentTime,
    MapView: hasMapsKey() ? GoogleMap : null,
    DateTimePicker: NativeDateTimePicker,
    formSheet: NATIVE_FORM_SHEET,
  };
}
