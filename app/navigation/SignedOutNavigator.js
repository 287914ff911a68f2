import { CreateAccountScreen } from '../auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '../auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { PUBLIC_SCREENS } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      {PUBLIC_SCREENS}
    </Stack.Navigator>
  );
}
