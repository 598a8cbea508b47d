import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Disruption } from '../domain/disruptions/types';
import type { OpenedConnection, SavedPlaceKind } from '../domain/profile/types';
import type { IsoInstant } from '../domain/time/duration';
import type { Connection, Departure, Endpoint } from '../domain/timetable/types';

export type TabParamList = {
  /** `origin` is the one that the rider picked for this opening. */
  Home: { origin?: Endpoint } | undefined;
  Map: undefined;
  Traffic: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { origin?: Endpoint; destination?: Endpoint; departAt?: IsoInstant } | undefined;
  OriginPicker: undefined;
  ConnectionDetail: OpenedConnection;
  StopDepartures: { stop: Endpoint & { stopId: string } };
  Trip: { departure: Departure };
  RouteMap: { connection: Connection } | { stop: Endpoint };
  Notice: { disruption: Disruption };
  History: undefined;
  ClearHistory: undefined;
  DefaultModes: undefined;
  DataSources: undefined;
  AddPlace: { kind: SavedPlaceKind } | undefined;
  SavePlace: { destination: Endpoint };
  NamePlace: { destination: Endpoint; kind?: SavedPlaceKind };
  EditPlace: { placeId: string };
};

export type ScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
