import { apiClient } from '../http/client';

export function registerDevice({ token, platform }) {
  return apiClient.post('/devices', { token, platform });
}

export function unregisterDevice() {
  return apiClient.delete('/devices');
}
