import type { ComponentType } from 'react';
import type { DateTimePickerProps } from './platform/datePicker/DateTimePickerProps';
import type { FormSheetPresentation } from './platform/formSheet';
import type { KeyValueStorage } from './platform/KeyValueStorage';
import type { LocationSource } from './platform/LocationSource';
import type { MapProps } from './platform/map/MapProps';
import type { NetworkMonitor } from './platform/NetworkMonitor';
import type { DisruptionFeed } from './services/disruptions/DisruptionFeed';
import type { SharedMobilityApi } from './services/sharedMobility/SharedMobilityApi';
import type { TimetableApi } from './services/timetable/TimetableApi';
import type { VehicleFeed } from './services/vehicles/VehicleFeed';

/** Everything that `App` takes from outside. Each entry point creates one. */
export interface AppDependencies {
  timetableApi: TimetableApi;
  vehicleFeed: VehicleFeed;
  /** Null in a build without the disruption token. */
  disruptionFeed: DisruptionFeed | null;
  sharedMobilityApi: SharedMobilityApi;
  locationSource: LocationSource;
  networkMonitor: NetworkMonitor;
  storage: KeyValueStorage;
  getCurrentTime: () => Date;
  /** Null in a build without the Google Maps key. */
  MapView: ComponentType<MapProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  formSheet: FormSheetPresentation;
}
