import { ROUTES } from '../constants/routes';
import { MainTabs } from './MainTabs';

// Each entry holds a `Stack.Screen`'s props. A stack opens on its first.
// With `getComponent`, a screen's code runs when it first opens, and not at each start of the app.

export const AUTH_STACK = [
  { name: ROUTES.SignIn, getComponent: () => require('../screens/Auth/SignInScreen').SignInScreen },
];

export const MAIN_STACK = [
  { name: ROUTES.Tabs, component: MainTabs },
  {
    name: ROUTES.SendDetail,
    getComponent: () => require('../screens/Sends/SendDetailScreen').SendDetailScreen,
  },
  {
    name: ROUTES.AddDomain,
    getComponent: () => require('../screens/Domains/AddDomainScreen').AddDomainScreen,
  },
  {
    name: ROUTES.DomainDetail,
    getComponent: () => require('../screens/Domains/DomainDetailScreen').DomainDetailScreen,
  },
  { name: ROUTES.Upgrade, getComponent: () => require('../screens/Account/UpgradeScreen').UpgradeScreen },
  { name: ROUTES.KeyDetail, getComponent: () => require('../screens/Keys/KeyDetailScreen').KeyDetailScreen },
  { name: ROUTES.NewKey, getComponent: () => require('../screens/Keys/NewKeyScreen').NewKeyScreen },
];
