// The date picker and react-native-maps look these up on import. Their JavaScript runs unmocked.
import { NativeModules, UIManager } from 'react-native';

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNMapsAirModule: { getMapBoundaries: jest.fn() },
});

const { hasViewManagerConfig } = UIManager;
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap' || hasViewManagerConfig(name);
