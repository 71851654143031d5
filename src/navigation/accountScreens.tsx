import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePassword';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccount';
import { EditProfileScreen } from '../screens/EditProfile/EditProfile';
import { LicencesScreen } from '../screens/Licences/Licences';
import { NotificationsScreen } from '../screens/Notifications/Notifications';
import { NotificationSettingsScreen } from '../screens/NotificationSettings/NotificationSettings';
import { StoredDataScreen } from '../screens/StoredData/StoredData';
import { Stack } from './Stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="StoredData" component={StoredDataScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
