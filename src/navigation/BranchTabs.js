import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../controls/TabBar';
import LicensesScreen from '../features/branchLicenses/LicensesScreen';
import OrdersScreen from '../features/branchOrders/OrdersScreen';
import OverviewScreen from '../features/branchOverview/OverviewScreen';
import SetupScreen from '../features/branchSetup/SetupScreen';
import TeamScreen from '../features/branchTeam/TeamScreen';

const Tabs = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

const BranchTabs = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
    <Tabs.Screen
      name="Overview"
      component={OverviewScreen}
      options={{ icon: 'view-dashboard-outline' }}
    />
    <Tabs.Screen
      name="Orders"
      component={OrdersScreen}
      options={{ icon: 'clipboard-text-outline' }}
    />
    <Tabs.Screen
      name="Team"
      component={TeamScreen}
      options={{ icon: 'account-group-outline' }}
    />
    <Tabs.Screen
      name="Licenses"
      component={LicensesScreen}
      options={{ icon: 'card-account-details-outline' }}
    />
    <Tabs.Screen
      name="Setup"
      component={SetupScreen}
      options={{ icon: 'cog-outline' }}
    />
  </Tabs.Navigator>
);

export default BranchTabs;
