import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { refreshCurrentUser } from '../api/account';
import { ignoreRequestError } from '../api/http/RequestError';
import { eraseSavedCache } from '../api/persistence/savedCache';
import { SystemAppearance } from '../components/layout/SystemAppearance';
import { ToastHost } from '../components/layout/ToastHost';
import { TapGuard } from '../components/ui/TapGuard';
import { AppearanceProvider } from '../context/AppearanceContext';
import { ServicesContext } from '../context/ServicesContext';
import { useSessionStore } from '../store/sessionStore';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { useStartup } from './startup/useStartup';

/** `services` holds the config and the device adapters that an entry point chose. */
export function App({ services }) {
  const isReady = useStartup(services);
  if (!isReady) {
    return null;
  }

  // Saved data can cause the crash, so the user is refetched and Restart erases the saved cache.
  function handleCrash(error) {
    services.crashReporter.captureError(error);
    if (useSessionStore.getState().token) {
      refreshCurrentUser().catch(ignoreRequestError);
    }
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppearanceProvider>
              <SystemAppearance />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={handleCrash}
                onReset={eraseSavedCache}
              >
                <RootNavigator />
                <ToastHost />
                <TapGuard />
              </ErrorBoundary>
            </AppearanceProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
