import { usePushRegistration } from '../../hooks/usePush';
import { EditApplicationScreen } from '../account/EditApplicationScreen';
import { VerificationStatusScreen } from '../account/VerificationStatusScreen';
import { EMAIL_SCREENS, PUBLIC_SCREENS } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

/** The screens of a pending, rejected or suspended user. */
export function ApplicantNavigator() {
  usePushRegistration();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="VerificationStatus" component={VerificationStatusScreen} />
      <Stack.Screen name="EditApplication" component={EditApplicationScreen} />
      {EMAIL_SCREENS}
      {PUBLIC_SCREENS}
    </Stack.Navigator>
  );
}
