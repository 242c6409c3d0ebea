import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { DomainsScreen } from '../screens/Domains/DomainsScreen';
import { KeysScreen } from '../screens/Keys/KeysScreen';
import { OverviewScreen } from '../screens/Overview/OverviewScreen';
import { SendsScreen } from '../screens/Sends/SendsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name={ROUTES.Overview} component={OverviewScreen} options={{ icon: 'pulse' }} />
      <Tabs.Screen name={ROUTES.Sends} component={SendsScreen} options={{ icon: 'paper-plane' }} />
      <Tabs.Screen name={ROUTES.Domains} component={DomainsScreen} options={{ icon: 'globe' }} />
      <Tabs.Screen name={ROUTES.Keys} component={KeysScreen} options={{ icon: 'key' }} />
      <Tabs.Screen name={ROUTES.Account} component={AccountScreen} options={{ icon: 'person-circle' }} />
    </Tabs.Navigator>
  );
}
