import { CommunityRulesScreen } from '../about/CommunityRulesScreen';
import { DisclaimerScreen } from '../about/DisclaimerScreen';
import { PrivacyScreen } from '../about/PrivacyScreen';
import { ChangeEmailScreen } from '../account/ChangeEmailScreen';
import { ConfirmEmailScreen } from '../account/ConfirmEmailScreen';
import { BrowserScreen } from '../browser/BrowserScreen';
import { Stack } from './stack';

/** Reachable in every session state. */
export const PUBLIC_SCREENS = (
  <>
    <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Browser" component={BrowserScreen} />
  </>
);

/** Reachable by any signed-in user. */
export const EMAIL_SCREENS = (
  <>
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
  </>
);
