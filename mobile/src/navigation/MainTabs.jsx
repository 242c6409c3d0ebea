import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes';
import { OverviewScreen } from '../screens/Overview/OverviewScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name={ROUTES.Overview} component={OverviewScreen} options={{ icon: 'pulse' }} />
      <Tabs.Screen
        name={ROUTES.Sends}
        getComponent={() => require('../screens/Sends/SendsScreen').SendsScreen}
        options={{ icon: 'paper-plane' }}
      />
      <Tabs.Screen
        name={ROUTES.Domains}
        getComponent={() => require('../screens/Domains/DomainsScreen').DomainsScreen}
        options={{ icon: 'globe' }}
      />
      <Tabs.Screen
        name={ROUTES.Keys}
        getComponent={() => require('../screens/Keys/KeysScreen').KeysScreen}
        options={{ icon: 'key' }}
      />
      <Tabs.Screen
        name={ROUTES.Account}
        getComponent={() => require('../screens/Account/AccountScreen').AccountScreen}
        options={{ icon: 'person-circle' }}
      />
    </Tabs.Navigator>
  );
}
