import DateTimePicker from '@react-native-community/datetimepicker';
import { Switch } from 'react-native';
import { WebView } from 'react-native-webview';
import { DURATIONS } from '../constants/durations';
import { deviceLock } from './deviceLock';
import { createNetworkMonitor } from './networkMonitor';
import { shareService } from './shareService';
import { tokenStorage } from './tokenStorage';

/** The adapters that work in any build. Push and crash reports need credentials. */
export function createDeviceServices(apiUrl) {
  return {
    deviceLock,
    durations: DURATIONS,
    networkMonitor: createNetworkMonitor(apiUrl),
    shareService,
    tokenStorage,
    DateTimePicker,
    Switch,
    WebView,
  };
}
