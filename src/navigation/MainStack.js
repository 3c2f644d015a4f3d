import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import LicensePickerScreen from '../features/licensePicker/LicensePickerScreen';
import PointDetailScreen from '../features/pointDetail/PointDetailScreen';
import DisplayNameFormScreen from '../features/profile/DisplayNameFormScreen';
import PasswordFormScreen from '../features/profile/PasswordFormScreen';
import ProfileScreen from '../features/profile/ProfileScreen';
import SignInScreen from '../features/signIn/SignInScreen';
import SyncScreen from '../features/sync/SyncScreen';
import WorkOrderListScreen from '../features/workOrderList/WorkOrderListScreen';
import renderScreenLayout from './renderScreenLayout';
import WorkOrderTabs from './WorkOrderTabs';

const Stack = createStackNavigator();

const MainStack = () => {
  const animation = useReducedMotion() ? 'none' : undefined;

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
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen
          name="DisplayNameForm"
          component={DisplayNameFormScreen}
        />
        <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default MainStack;
