import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Screen from '../controls/Screen';
import TabBar from '../controls/TabBar';
import DevicesScreen from '../features/devices/DevicesScreen';
import PestsScreen from '../features/pests/PestsScreen';
import PhotosScreen from '../features/photos/PhotosScreen';
import PlanScreen from '../features/plan/PlanScreen';
import SiteScreen from '../features/site/SiteScreen';
import WorkOrderActionBar from '../features/workOrder/controls/WorkOrderActionBar';
import WorkOrderHeader from '../features/workOrder/controls/WorkOrderHeader';
import InfoScreen from '../features/workOrder/InfoScreen';
import useTreatmentType from '../hooks/useTreatmentType';

const Tabs = createBottomTabNavigator();

/** A tab that needs the room for its own actions sets the option `isActionBarHidden`. */
function renderTabBar(tabBarProps) {
  const { state, descriptors, navigation } = tabBarProps;
  const { key, params } = state.routes[state.index];

  return (
    <>
      {!descriptors[key].options.isActionBarHidden && (
        <WorkOrderActionBar
          workOrderId={params.workOrderId}
          onOpenScreen={name =>
            navigation.navigate(name, { workOrderId: params.workOrderId })
          }
        />
      )}
      <TabBar {...tabBarProps} />
    </>
  );
}

const WorkOrderTabs = ({ route }) => {
  const { workOrderId } = route.params;
  const treatmentType = useTreatmentType(workOrderId);
  const getTabProps = icon => ({
    initialParams: { workOrderId },
    options: { icon },
  });

  return (
    <Screen>
      <WorkOrderHeader workOrderId={workOrderId} />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        <Tabs.Screen
          name="Info"
          component={InfoScreen}
          {...getTabProps('information-outline')}
        />
        <Tabs.Screen
          name="Site"
          component={SiteScreen}
          {...getTabProps('warehouse')}
        />
        <Tabs.Screen
          name="Photos"
          component={PhotosScreen}
          {...getTabProps('camera-outline')}
        />
        {treatmentType.requiresPlan && (
          <Tabs.Screen
            name="Plan"
            component={PlanScreen}
            {...getTabProps('floor-plan')}
          />
        )}
        <Tabs.Screen
          name="Devices"
          component={DevicesScreen}
          {...getTabProps('bluetooth')}
        />
        <Tabs.Screen
          name="Pests"
          component={PestsScreen}
          {...getTabProps('bug-outline')}
        />
      </Tabs.Navigator>
    </Screen>
  );
};

export default WorkOrderTabs;
