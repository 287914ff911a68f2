import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

/** Each screen renders its own Header. */
export const STACK_OPTIONS = { headerShown: false };

/** Not a native modal, which would cover sheets, toasts and the app lock. */
export const POST_FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 280 };
