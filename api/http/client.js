import { create, isCancel } from 'axios';
import { t } from '../../i18n';
import { getIsOnline } from '../../store/connectivityStore';
import { completePostedDrafts } from '../../store/draftStore';
import { clearSession, setCurrentUser, useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { ignoreRequestError, RequestError } from './RequestError';

/** Its methods resolve to the response body, and reject with a RequestError. */
export const apiClient = create();

let userWriteCount = 0;

/** Stores the user that a write returned. */
export function storeSavedUser(user) {
  userWriteCount += 1;
  setCurrentUser(user);
}

/** Discards the response if a write returned a newer user while the request was in flight. */
export async function refreshCurrentUser() {
  const initialWriteCount = userWriteCount;
  const user = await apiClient.get('/me');
  if (userWriteCount === initialWriteCount) {
    setCurrentUser(user);
  }
}

function getAuthorization() {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function addAuthorization(config) {
  config.headers.Authorization = getAuthorization();
  return config;
}

function updateSessionFromError(error, requestConfig) {
  const authorization = getAuthorization();
  const isCurrentSession = authorization && requestConfig?.headers.Authorization === authorization;
  if (!isCurrentSession) {
    return;
  }
  if (error.code === 'invalid_token') {
    clearSession();
    showToast(t('errors.invalid_token'));
  }
  if (error.code === 'not_verified' || error.code === 'forbidden') {
    refreshCurrentUser().catch(ignoreRequestError);
  }
}

/** `checkConnection` runs when a request's outcome contradicts the connectivity store. */
export function configureApiClient({ apiUrl, timeoutMs, checkConnection }) {
  function handleResponse(response) {
    if (!getIsOnline()) {
      checkConnection();
    }
    if (response.config.method === 'get') {
      completePostedDrafts(useSessionStore.getState().user?.id, response.data);
    }
    return response.data;
  }

  function handleError(axiosError) {
    const error = new RequestError(axiosError.response);
    if (error.code === 'network_error' && !isCancel(axiosError) && getIsOnline()) {
      checkConnection();
    }
    updateSessionFromError(error, axiosError.config);
    throw error;
  }

  const { defaults, interceptors } = apiClient;
  defaults.baseURL = apiUrl;
  defaults.timeout = timeoutMs;
  interceptors.request.clear();
  // Synchronous, so that a request carries the token of the session that made it.
  interceptors.request.use(addAuthorization, null, { synchronous: true });
  interceptors.response.clear();
  interceptors.response.use(handleResponse, handleError);
}

/** Creates or deletes a resource that has no body, such as a subscription. */
export function toggleResource(path, shouldExist) {
  return shouldExist ? apiClient.put(path) : apiClient.delete(path);
}
