import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import LicenseFormScreen from '../features/branchLicenses/LicenseFormScreen';
import WorkOrderFormScreen from '../features/branchOrders/WorkOrderFormScreen';
import BranchFormScreen from '../features/branchSetup/BranchFormScreen';
import TreatmentProfileFormScreen from '../features/branchSetup/TreatmentProfileFormScreen';
import TreatmentProfilesScreen from '../features/branchSetup/TreatmentProfilesScreen';
import TreatmentTypeFormScreen from '../features/branchSetup/TreatmentTypeFormScreen';
import TreatmentTypesScreen from '../features/branchSetup/TreatmentTypesScreen';
import InviteFormScreen from '../features/branchTeam/InviteFormScreen';
import DeviceReadingScreen from '../features/deviceReading/DeviceReadingScreen';
import ScanDeviceScreen from '../features/devices/ScanDeviceScreen';
import LicensePickerScreen from '../features/licensePicker/LicensePickerScreen';
import PointDetailScreen from '../features/pointDetail/PointDetailScreen';
import DisplayNameFormScreen from '../features/profile/DisplayNameFormScreen';
import PasswordFormScreen from '../features/profile/PasswordFormScreen';
import ProfileScreen from '../features/profile/ProfileScreen';
import SignInScreen from '../features/signIn/SignInScreen';
import StartTreatmentScreen from '../features/startTreatment/StartTreatmentScreen';
import SiteHistoryScreen from '../features/siteHistory/SiteHistoryScreen';
import SyncScreen from '../features/sync/SyncScreen';
import WorkOrderListScreen from '../features/workOrderList/WorkOrderListScreen';
import useUser from '../hooks/useUser';
import BranchTabs from './BranchTabs';
import renderScreenLayout from './renderScreenLayout';
import WorkOrderTabs from './WorkOrderTabs';

const Stack = createStackNavigator();

const MainStack = () => {
  const animation = useReducedMotion() ? 'none' : undefined;
  const isCoordinator = useUser().role === 'coordinator';

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, cardStyle: styles.card, animation }}
    >
      <Stack.Group>
        <Stack.Screen name="LicensePicker" component={LicensePickerScreen} />
        <Stack.Screen name="WorkOrderList" component={WorkOrderListScreen} />
        <Stack.Screen name="WorkOrder" component={WorkOrderTabs} />
        <Stack.Screen name="PointDetail" component={PointDetailScreen} />
        <Stack.Screen name="ScanDevice" component={ScanDeviceScreen} />
        <Stack.Screen name="DeviceReading" component={DeviceReadingScreen} />
        <Stack.Screen name="StartTreatment" component={StartTreatmentScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen
          name="DisplayNameForm"
          component={DisplayNameFormScreen}
        />
        <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>
      {isCoordinator && (
        <Stack.Group>
          <Stack.Screen name="Branch" component={BranchTabs} />
          <Stack.Screen name="WorkOrderForm" component={WorkOrderFormScreen} />
          <Stack.Screen name="InviteForm" component={InviteFormScreen} />
          <Stack.Screen name="LicenseForm" component={LicenseFormScreen} />
          <Stack.Screen name="BranchForm" component={BranchFormScreen} />
          <Stack.Screen
            name="TreatmentTypes"
            component={TreatmentTypesScreen}
          />
          <Stack.Screen
            name="TreatmentTypeForm"
            component={TreatmentTypeFormScreen}
          />
          <Stack.Screen
            name="TreatmentProfiles"
            component={TreatmentProfilesScreen}
          />
          <Stack.Screen
            name="TreatmentProfileForm"
            component={TreatmentProfileFormScreen}
          />
          <Stack.Screen name="SiteHistory" component={SiteHistoryScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default MainStack;
