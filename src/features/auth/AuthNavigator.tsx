import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AuthStackParamList } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { createNavigationTheme } from '../../theme/libraryThemes';
import { SignInScreen } from './screens/SignInScreen';

const Stack = createNativeStackNavigator<AuthStackParamList>();

/** Everything that a signed-out user sees. */
export function AuthNavigator() {
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
