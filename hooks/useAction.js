import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../api/http/RequestError';
import { useServices } from '../context/ServicesContext';
import {
  addPendingRequest,
  isRequestPending,
  removePendingRequest,
  usePendingRequest,
} from '../store/pendingRequestStore';
import { isSignedInAs, useCurrentUserId } from '../store/sessionStore';
import { startTapGuard } from '../store/tapGuardStore';
import { hideRetryToast, showToast } from '../store/toastStore';
import { getErrorMessage } from '../utils/errorMessages';
import { useFocusedHandler } from './useFocusedHandler';

/** Returns a function that is true while the component is mounted and its screen is focused. */
function useVisibilityCheck() {
  const navigation = use(NavigationContext);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return () => isMountedRef.current && (navigation?.isFocused() ?? true);
}

/**
 * Runs every request that a user starts. `runAction(variables)` ignores calls while one is in
 * flight, reports the outcome even after an unmount, and never rejects.
 *
 * @param {(variables: any) => any} sendRequest
 * @param {object} [options]
 * @param {string | ((response: any, variables: any) => string)} [options.successMessage]
 * @param {(response: any, variables: any) => void} [options.onSuccess] Runs once the component is
 *   visible, and never after an unmount, so it can navigate.
 * @param {(error: Error) => void} [options.onError] Replaces the error toast while the component is
 *   visible.
 * @param {string} [options.failureTitle] Replaces the error toast's title, which refers to a change.
 * @param {string} [options.requestKey] Components with the same key share one pending request.
 * @param {boolean} [options.isRepeatable] Accepts calls while one is in flight; `sendRequest` orders them.
 * @param {boolean} [options.hasOwnProgress] Suppresses the ProgressToast of a slow request.
 * @param {boolean} [options.hasRetryAction] False when `variables` can be outdated by the time of Retry.
 */
export function useAction(sendRequest, options = {}) {
  const { t } = useTranslation();
  const instanceKey = useId();
  const {
    successMessage,
    onSuccess,
    onError,
    failureTitle,
    requestKey = instanceKey,
    isRepeatable,
    hasOwnProgress,
    hasRetryAction = true,
  } = options;
  const { crashReporter } = useServices();
  const userId = useCurrentUserId();
  const getIsVisible = useVisibilityCheck();
  const pendingRequest = usePendingRequest(requestKey);
  const [outcome, setOutcome] = useState(null);

  useFocusedHandler(outcome, ({ error, response, variables }) =>
    error ? onError?.(error) : onSuccess?.(response, variables),
  );

  function showSuccessToast({ response, variables }) {
    const message =
      typeof successMessage === 'function' ? successMessage(response, variables) : successMessage;
    if (message) {
      showToast(message);
    }
  }

  function showErrorToast({ error, variables }) {
    const isVisible = getIsVisible();
    if (isVisible && onError) {
      return;
    }
    const title = error.isRetryable ? t('forms.outcome.unknown') : t('forms.outcome.failed');
    const retryAction = {
      label: t('common.retry'),
      onPress: () => runAction(variables),
      requestKey,
    };
    showToast(
      getErrorMessage(error),
      error.isRetryable && hasRetryAction ? retryAction : undefined,
      isVisible ? undefined : (failureTitle ?? title),
    );
  }

  async function settleRequest(variables) {
    try {
      return { response: await sendRequest(variables), variables };
    } catch (error) {
      if (!(error instanceof RequestError)) {
        crashReporter.captureError(error);
      }
      return { error, variables };
    }
  }

  async function runAction(variables) {
    // retryAction can run after the session of userId has ended.
    if ((isRequestPending(requestKey) && !isRepeatable) || !isSignedInAs(userId)) {
      return;
    }
    hideRetryToast(requestKey);
    addPendingRequest(requestKey, { variables, hasOwnProgress });
    startTapGuard();
    const result = await settleRequest(variables);
    startTapGuard();
    removePendingRequest(requestKey);
    setOutcome(result);

    if (isSignedInAs(userId)) {
      const showOutcomeToast = result.error ? showErrorToast : showSuccessToast;
      showOutcomeToast(result);
    }
  }

  return {
    runAction,
    isPending: Boolean(pendingRequest),
    pendingVariables: pendingRequest?.variables,
    isSuccess: Boolean(outcome && !outcome.error && !pendingRequest),
  };
}
