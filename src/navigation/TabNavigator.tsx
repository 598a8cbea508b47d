import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { TabPage } from '../components/pages/TabPage';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TrafficScreen } from '../screens/traffic/TrafficScreen';
import { TYPOGRAPHY } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { TabParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Home: 'home', Map: 'map', Traffic: 'warning', Settings: 'settings' } as const;
const TAB_BAR_HEIGHT = 54;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <ScreenErrorBoundary Page={TabPage}>{children}</ScreenErrorBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPOGRAPHY.tabLabel, fontWeight: undefined },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarIcon: ({ focused, color }) => (
          <Icon name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`} tint={color} />
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Traffic" component={TrafficScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
