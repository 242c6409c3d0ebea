import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { selectSessionStatus } from '../features/Auth/sessionSlice';
import { useColors } from '../utils/useColors';
import { navigationRef } from './navigationRef';
import { AUTH_STACK, MAIN_STACK } from './stacks';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: useColors().page } };
}

export function RootNavigator({ onReady }) {
  const status = useSelector(selectSessionStatus);
  const theme = useNavigationTheme();
  if (status === 'restoring') return null;

  const isSignedIn = status === 'signedIn';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <StatusBar style={isSignedIn ? 'auto' : 'light'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(isSignedIn ? MAIN_STACK : AUTH_STACK).map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
        {/* In neither stack, so that a session's end does not take a secret off the screen. */}
        <Stack.Screen
          name={ROUTES.KeyReveal}
          getComponent={() => require('../screens/Keys/KeyRevealScreen').KeyRevealScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
