import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ConfirmProvider } from './components/ConfirmProvider';
import { ToastProvider } from './components/ToastProvider';
import { AlertsScreen } from './features/alerts/screens/AlertsScreen';
import { AnalystConsoleScreen } from './features/analyst/screens/AnalystConsoleScreen';
import { ContentEditorScreen } from './features/analyst/screens/ContentEditorScreen';
import { IncidentEditorScreen } from './features/analyst/screens/IncidentEditorScreen';
import { useAccount } from './features/account/AccountProvider';
import { CityDetailScreen } from './features/destinations/screens/CityDetailScreen';
import { CountryDetailScreen } from './features/destinations/screens/CountryDetailScreen';
import { DestinationsScreen } from './features/destinations/screens/DestinationsScreen';
import { HomeScreen } from './features/home/screens/HomeScreen';
import { IncidentDetailScreen } from './features/incidents/screens/IncidentDetailScreen';
import { LocationSync } from './features/location/LocationSync';
import { MapScreen } from './features/map/screens/MapScreen';
import { isMenuRoute, Menu } from './features/menu/Menu';
import { AlertDelivery } from './features/notifications/AlertDelivery';
import { ProfileEditorScreen } from './features/profiles/screens/ProfileEditorScreen';
import { ProfilesScreen } from './features/profiles/screens/ProfilesScreen';
import { SettingsScreen } from './features/settings/screens/SettingsScreen';
import { SourcesAndPrivacyScreen } from './features/settings/screens/SourcesAndPrivacyScreen';
import { TripsScreen } from './features/trips/screens/TripsScreen';
import type { RootStackParamList } from './navigation/routes';
import { SidePanel } from './navigation/SidePanel';
import { useTheme } from './theme';
import { createNavigationTheme } from './theme/libraryThemes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function RootStack() {
  const { user, entitlements } = useAccount();
  const isAnalyst = user.role === 'analyst';

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => {
        const route = state.routes[state.index];
        return (
          <SidePanel
            menu={<Menu currentRouteName={route?.name} />}
            isEdgeSwipeEnabled={isMenuRoute(route?.name)}
          >
            {children}
          </SidePanel>
        );
      }}
    >
      <Stack.Group
        screenOptions={{ animation: 'fade', animationDuration: 150, gestureEnabled: false }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Destinations" component={DestinationsScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        {entitlements.tracking && <Stack.Screen name="Trips" component={TripsScreen} />}
        {isAnalyst && <Stack.Screen name="AnalystConsole" component={AnalystConsoleScreen} />}
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Group>

      <Stack.Screen name="CountryDetail" component={CountryDetailScreen} />
      <Stack.Screen name="CityDetail" component={CityDetailScreen} />
      <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
      <Stack.Screen name="IncidentOnMap" component={MapScreen} />
      <Stack.Screen name="SourcesAndPrivacy" component={SourcesAndPrivacyScreen} />

      <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        {isAnalyst && <Stack.Screen name="IncidentEditor" component={IncidentEditorScreen} />}
        {isAnalyst && <Stack.Screen name="ContentEditor" component={ContentEditorScreen} />}
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** Everything that a signed-in user sees. */
export function RootNavigator() {
  const theme = useTheme();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      onReady={() => setIsNavigationReady(true)}
    >
      <ToastProvider>
        <ConfirmProvider>
          <RootStack />
          <LocationSync />
          {isNavigationReady && <AlertDelivery />}
        </ConfirmProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
