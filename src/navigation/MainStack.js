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
import CompletedOrdersScreen from '../features/completedOrders/CompletedOrdersScreen';
import DeviceReadingScreen from '../features/deviceReading/DeviceReadingScreen';
import ScanDeviceScreen from '../features/devices/ScanDeviceScreen';
import ExportScreen from '../features/export/ExportScreen';
import HistoryScreen from '../features/history/HistoryScreen';
import LateRecordsScreen from '../features/lateRecords/LateRecordsScreen';
import LicensePickerScreen from '../features/licensePicker/LicensePickerScreen';
import PointDetailScreen from '../features/pointDetail/PointDetailScreen';
import ProductFormScreen from '../features/products/ProductFormScreen';
import ProductsScreen from '../features/products/ProductsScreen';
import DisplayNameFormScreen from '../features/profile/DisplayNameFormScreen';
import PasswordFormScreen from '../features/profile/PasswordFormScreen';
import ProfileScreen from '../features/profile/ProfileScreen';
import SignInScreen from '../features/signIn/SignInScreen';
import SiteHistoryScreen from '../features/siteHistory/SiteHistoryScreen';
import StartTreatmentScreen from '../features/startTreatment/StartTreatmentScreen';
import SyncScreen from '../features/sync/SyncScreen';
import ClearanceScreen from '../features/treatmentRecord/ClearanceScreen';
import ProductApplicationFormScreen from '../features/treatmentRecord/ProductApplicationFormScreen';
import TreatmentRecordScreen from '../features/treatmentRecord/TreatmentRecordScreen';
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
        <Stack.Screen
          name="CompletedOrders"
          component={CompletedOrdersScreen}
        />
        <Stack.Screen
          name="TreatmentRecord"
          component={TreatmentRecordScreen}
        />
        <Stack.Screen
          name="ProductApplicationForm"
          component={ProductApplicationFormScreen}
        />
        <Stack.Screen name="Clearance" component={ClearanceScreen} />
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
          <Stack.Screen name="Products" component={ProductsScreen} />
          <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="LateRecords" component={LateRecordsScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default MainStack;
