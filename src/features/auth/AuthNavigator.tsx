import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AuthStackParamList } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { createNavigationTheme } from '../../theme/libraryThemes';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SingleSignOnScreen } from './screens/SingleSignOnScreen';

const Stack = createNativeStackNavigator<AuthStackParamList>();

/** Everything that a signed-out user sees. */
export function AuthNavigator() {
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="SingleSignOn" component={SingleSignOnScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
