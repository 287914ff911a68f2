import { create, isCancel } from 'axios';
import { t } from '../../i18n';
import { getIsOnline } from '../../store/connectivityStore';
import { completePostedDrafts } from '../../store/draftStore';
import { handleAccountDeletion } from '../../store/localAccount';
import { clearSession, useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { hasFieldRule, RequestError } from './RequestError';
import { omitUnsupportedFields } from './unsupportedFields';

/** Its methods resolve to the response body, and reject with a RequestError. */
export const apiClient = create();

function getAuthorization() {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function addAuthorization(config) {
  config.headers.Authorization ??= getAuthorization();
  return config;
}

function isFromCurrentSession(requestConfig) {
  const authorization = getAuthorization();
  return authorization !== undefined && requestConfig?.headers.Authorization === authorization;
}

function updateSessionFromError(error, onAccessDenied) {
  if (hasFieldRule(error, 'accountDeleted')) {
    handleAccountDeletion(useSessionStore.getState().user.id);
  } else if (error.code === 'invalid_token') {
    clearSession();
    showToast(t('errors.invalid_token'));
  }
  if (error.code === 'not_verified' || error.code === 'forbidden') {
    onAccessDenied();
  }
}

// A captive portal responds to any request with a 2xx status and a non-JSON body.
function isApiResponse({ status, headers, data }) {
  const hasBody = status === 200 || status === 201;
  return (
    !hasBody ||
    (Boolean(data) && typeof data === 'object' && !headers['content-type']?.includes('html'))
  );
}

/**
 * @param {object} options
 * @param {() => void} options.checkConnection Runs when an outcome contradicts the connectivity store.
 * @param {() => void} options.onAccessDenied Runs after a 403: the user's status or role may have changed.
 */
export function configureApiClient({ apiUrl, timeoutMs, checkConnection, onAccessDenied }) {
  function handleResponse(response) {
    if (!isApiResponse(response)) {
      return handleError({ config: response.config });
    }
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
    const { config } = axiosError;
    if (!isFromCurrentSession(config)) {
      throw error;
    }

    const supportedBody = omitUnsupportedFields(config.data, error);
    if (supportedBody) {
      return apiClient.request({ method: config.method, url: config.url, data: supportedBody });
    }
    updateSessionFromError(error, onAccessDenied);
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
