import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { device } from './device';

function emitDeviceEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
}

/** @param {'active' | 'inactive' | 'background'} appState */
export const setAppState = (appState) => emitDeviceEvent('change', appState);
export const openAppLink = (url) => emitDeviceEvent('url', { url });
export const pressAndroidBackButton = () => emitDeviceEvent('hardwareBackPress');

export function cycleAppState() {
  setAppState('background');
  setAppState('active');
}

export function tapPush(data) {
  device.services.pushService.emitPush({ data, isTapped: true });
}
