import { ROUTES } from '../constants/routes';
import { UpgradeScreen } from '../screens/Account/UpgradeScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { AddDomainScreen } from '../screens/Domains/AddDomainScreen';
import { DomainDetailScreen } from '../screens/Domains/DomainDetailScreen';
import { KeyDetailScreen } from '../screens/Keys/KeyDetailScreen';
import { NewKeyScreen } from '../screens/Keys/NewKeyScreen';
import { SendDetailScreen } from '../screens/Sends/SendDetailScreen';
import { MainTabs } from './MainTabs';

// Each entry holds a `Stack.Screen`'s props. A stack opens on its first.

export const AUTH_STACK = [{ name: ROUTES.SignIn, component: SignInScreen }];

export const MAIN_STACK = [
  { name: ROUTES.Tabs, component: MainTabs },
  { name: ROUTES.SendDetail, component: SendDetailScreen },
  { name: ROUTES.AddDomain, component: AddDomainScreen },
  { name: ROUTES.DomainDetail, component: DomainDetailScreen },
  { name: ROUTES.Upgrade, component: UpgradeScreen },
  { name: ROUTES.KeyDetail, component: KeyDetailScreen },
  { name: ROUTES.NewKey, component: NewKeyScreen },
];
