import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { StackPage } from '../components/pages/StackPage';
import { useDependencies } from '../hooks/useDependencies';
import { ConnectionDetailScreen } from '../screens/connection/ConnectionDetailScreen';
import { StopDeparturesScreen } from '../screens/departures/StopDeparturesScreen';
import { OriginPickerScreen } from '../screens/home/OriginPickerScreen';
import { RouteMapScreen } from '../screens/map/RouteMapScreen';
import { AddPlaceScreen } from '../screens/places/AddPlaceScreen';
import { EditPlaceScreen } from '../screens/places/EditPlaceScreen';
import { NamePlaceScreen } from '../screens/places/NamePlaceScreen';
import { SavePlaceScreen } from '../screens/places/SavePlaceScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ClearHistoryScreen } from '../screens/settings/ClearHistoryScreen';
import { DataSourcesScreen } from '../screens/settings/DataSourcesScreen';
import { DefaultModesScreen } from '../screens/settings/DefaultModesScreen';
import { HistoryScreen } from '../screens/settings/HistoryScreen';
import { NoticeScreen } from '../screens/traffic/NoticeScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { useTheme } from '../theme/useTheme';
import type { StackParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import { useReturnToHome } from './useReturnToHome';

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, text, divider } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: text, background, card: background, text, border: divider },
    };
  }, [colors, isDark]);
}

export function RootNavigator({ onReady }: { onReady(): void }): ReactElement {
  const { formSheet } = useDependencies();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  useReturnToHome(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary Page={StackPage}>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="OriginPicker" component={OriginPickerScreen} />
        <Stack.Screen name="ConnectionDetail" component={ConnectionDetailScreen} />
        <Stack.Screen name="StopDepartures" component={StopDeparturesScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="RouteMap" component={RouteMapScreen} />
        <Stack.Screen name="Notice" component={NoticeScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="DataSources" component={DataSourcesScreen} />
        <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
        <Stack.Screen name="NamePlace" component={NamePlaceScreen} />
        <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
        <Stack.Group {...formSheet}>
          <Stack.Screen name="SavePlace" component={SavePlaceScreen} />
          <Stack.Screen name="DefaultModes" component={DefaultModesScreen} />
          <Stack.Screen name="ClearHistory" component={ClearHistoryScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
