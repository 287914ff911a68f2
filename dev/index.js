import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../app/App';
import { createDeviceServices } from '../services/deviceServices';
import { createFakePushService } from './fakePushService';
import { createPreviewServices } from './preview/previewServices';
import { addPreviewStyles } from './preview/previewStyles';
import { SAMPLE_OPERATOR } from './sampleOperator';

const API_PORT = 3000;

const isPreview = Platform.OS === 'web';
const metroUrl = isPreview ? window.location.href : `http://${Constants.expoConfig.hostUri}`;
// The Playwright runs store their own URL, because Metro caches an inlined environment variable.
const storedApiUrl = isPreview ? localStorage.getItem('preview-api-url') : null;
const apiUrl =
  storedApiUrl ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${new URL(metroUrl).hostname}:${API_PORT}`;

const services = {
  ...createDeviceServices(apiUrl),
  ...(isPreview && createPreviewServices()),
  config: { apiUrl, operator: SAMPLE_OPERATOR },
  crashReporter: { captureError: console.error },
  pushService: createFakePushService(),
};

if (isPreview) {
  addPreviewStyles();
}

// In the debugger: fakePushService.emitPush({ isTapped: true, data: { targetType, targetId } })
globalThis.fakePushService = services.pushService;

registerRootComponent(function DevApp() {
  return <App services={services} />;
});
