import type { ReactElement } from 'react';
import { AgencyRegistrationScreen } from '../screens/AgencyRegistration/AgencyRegistration';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccount';
import { ProfileSetupScreen } from '../screens/ProfileSetup/ProfileSetup';
import { VerifyEmailScreen } from '../screens/VerifyEmail/VerifyEmail';
import { useCurrentUser } from '../store/hooks';
import { Stack, stackOptions } from './Stack';

/** Shows the step that the server names. Completing a step changes `setupStep`. */
export function SetupNavigator(): ReactElement {
  const { setupStep } = useCurrentUser();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {setupStep === 'verify_email' && (
        <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      )}
      {setupStep === 'profile' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {setupStep === 'agency' && (
        <Stack.Screen
          name="AgencyRegistration"
          component={AgencyRegistrationScreen}
        />
      )}
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
