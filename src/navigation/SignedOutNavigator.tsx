import type { ReactElement } from 'react';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPassword';
import { LinkGoogleScreen } from '../screens/LinkGoogle/LinkGoogle';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPassword';
import { RoleChoiceScreen } from '../screens/RoleChoice/RoleChoice';
import { SignInScreen } from '../screens/SignIn/SignIn';
import { SignUpScreen } from '../screens/SignUp/SignUp';
import { SlidesScreen } from '../screens/Slides/Slides';
import { WelcomeScreen } from '../screens/Welcome/Welcome';
import { useAppSelector } from '../store/hooks';
import { Stack, stackOptions } from './Stack';

export function SignedOutNavigator(): ReactElement {
  const hasSeenSlides = useAppSelector(
    state => state.preferences.hasSeenSlides,
  );

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {hasSeenSlides ? (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
          />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen name="LinkGoogle" component={LinkGoogleScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Slides" component={SlidesScreen} />
      )}
    </Stack.Navigator>
  );
}
