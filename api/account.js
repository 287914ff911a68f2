// The session store owns the current user, so these requests do not use the cache.
import { setCurrentUser } from '../store/sessionStore';
import { apiClient } from './client';

export async function updateProfile(changes) {
  setCurrentUser(await apiClient.patch('/me', changes));
}

export async function resubmitApplication(application) {
  setCurrentUser(await apiClient.put('/me/application', application));
}

export function requestEmailConfirmation() {
  return apiClient.post('/me/email-confirmation');
}

export async function confirmEmail({ oneTimeCode }) {
  setCurrentUser(await apiClient.post('/me/email-confirmation/confirm', { oneTimeCode }));
}

export async function changeEmail({ email, currentPassword }) {
  setCurrentUser(await apiClient.put('/me/email', { email, currentPassword }));
}

export function changePassword({ currentPassword, password }) {
  return apiClient.put('/me/password', { currentPassword, password });
}

export function fetchAccountExport() {
  return apiClient.get('/me/export');
}

export function deleteAccount() {
  return apiClient.delete('/me');
}
