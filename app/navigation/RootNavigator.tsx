import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AccountMonitor } from '@/app/account/AccountMonitor';
import { EventDetailScreen } from '@/app/events/EventDetailScreen';
import { EventsScreen } from '@/app/events/EventsScreen';
import { ComparePickerScreen } from '@/app/ghost/ComparePickerScreen';
import { GhostCompareScreen } from '@/app/ghost/GhostCompareScreen';
import { GhostPickerScreen } from '@/app/ghost/GhostPickerScreen';
import { HealthMonitor } from '@/app/health/HealthMonitor';
import { ClimbScreen } from '@/app/log/ClimbScreen';
import { LogScreen } from '@/app/log/LogScreen';
import { RideSearchScreen } from '@/app/log/RideSearchScreen';
import { TrendsScreen } from '@/app/log/TrendsScreen';
import { TabBar } from '@/app/navigation/TabBar';
import { ReportScreen } from '@/app/report/ReportScreen';
import { TrimScreen } from '@/app/report/TrimScreen';
import { LiveRideScreen } from '@/app/ride/LiveRideScreen';
import { RideScreen } from '@/app/ride/RideScreen';
import { SensorScreen } from '@/app/sensors/SensorScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { ExportScreen } from '@/app/transfer/ExportScreen';
import { ImportScreen } from '@/app/transfer/ImportScreen';
import { DialogHost } from '@/components/ui/DialogHost';
import { INERT_PROPS } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { selectHasActiveRide } from '@/lib/store/recordingSlice';
import type { StackParamList, TabParamList } from '@/types/navigation';

const Stack = createNativeStackNavigator<StackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

/** A tab stays mounted behind the selected one. */
function TabLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View style={StyleSheet.absoluteFill} {...(!isFocused && INERT_PROPS)}>
      {children}
    </View>
  );
}

function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Ride" component={RideScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const hasActiveRide = useSelector(selectHasActiveRide);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.screen },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <DialogHost>
        <AccountMonitor />
        <HealthMonitor hasActiveRide={hasActiveRide} />
        <Stack.Navigator
          initialRouteName={hasActiveRide ? 'LiveRide' : 'Tabs'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RideSearch" component={RideSearchScreen} />
          <Stack.Screen name="Sensor" component={SensorScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="GhostPicker" component={GhostPickerScreen} />
          <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
          <Stack.Screen
            name="LiveRide"
            component={LiveRideScreen}
            options={{ animation: 'fade' }}
          />
          {/* The swipe that goes back would compete with a drag on a chart or a trim handle. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Climb" component={ClimbScreen} />
            <Stack.Screen name="Trends" component={TrendsScreen} />
            <Stack.Screen name="EventDetail" component={EventDetailScreen} />
            <Stack.Screen name="GhostCompare" component={GhostCompareScreen} />
          </Stack.Group>
          <Stack.Screen
            name="Trim"
            component={TrimScreen}
            options={{ gestureEnabled: false }}
          />
        </Stack.Navigator>
      </DialogHost>
    </NavigationContainer>
  );
}
