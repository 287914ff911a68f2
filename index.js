import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './app/App';
import { createCrashReporter } from './services/crashReporter';
import { createDeviceServices } from './services/deviceServices';
import { createPushService } from './services/pushService';

const { apiUrl, sentryDsn, operator } = Constants.expoConfig.extra;

const services = {
  ...createDeviceServices(apiUrl),
  config: { apiUrl, operator },
  crashReporter: createCrashReporter(sentryDsn),
  pushService: createPushService(),
};

registerRootComponent(function ProductionApp() {
  return <App services={services} />;
});
