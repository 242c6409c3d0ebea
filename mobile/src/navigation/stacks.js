import { ROUTES } from '../constants/routes';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { MainTabs } from './MainTabs';

// Each entry holds a `Stack.Screen`'s props. A stack opens on its first.

export const AUTH_STACK = [{ name: ROUTES.SignIn, component: SignInScreen }];

export const MAIN_STACK = [{ name: ROUTES.Tabs, component: MainTabs }];
