import DateTimePicker from '@react-native-community/datetimepicker';
import { Switch } from 'react-native';
import { WebView } from 'react-native-webview';
import { DURATIONS } from '../constants/durations';
import { clipboard } from './clipboard';
import { deviceLock } from './deviceLock';
import { externalLinks } from './externalLinks';
import { haptics } from './haptics';
import { createNetworkMonitor } from './networkMonitor';
import { shareService } from './shareService';
import { tokenStorage } from './tokenStorage';

/** The adapters that work in any build. Push and crash reports need credentials. */
export function createDeviceServices(apiUrl) {
  return {
    clipboard,
    deviceLock,
    durations: DURATIONS,
    externalLinks,
    haptics,
    networkMonitor: createNetworkMonitor(apiUrl),
    shareService,
    tokenStorage,
    DateTimePicker,
    Switch,
    WebView,
  };
}
