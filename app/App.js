import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SystemAppearance } from '../components/layout/SystemAppearance';
import { ToastHost } from '../components/layout/ToastHost';
import { TapGuard } from '../components/ui/TapGuard';
import { AppearanceProvider } from '../context/AppearanceContext';
import { ServicesContext } from '../context/ServicesContext';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { useStartup } from './startup/useStartup';

/** `services` holds the config and the device adapters that an entry point chose. */
export function App({ services }) {
  const isReady = useStartup(services);
  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppearanceProvider>
              <SystemAppearance />
              <CrashBoundary>
                <RootNavigator />
                <ToastHost />
                <TapGuard />
              </CrashBoundary>
            </AppearanceProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
