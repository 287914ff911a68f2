import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../api/http/RequestError';
import { isSignedInAs, useCurrentUserId } from '../store/sessionStore';
import { showToast } from '../store/toastStore';
import { getErrorMessage } from '../utils/errorMessages';

/** Returns `runRequest(sendRequest)`, which reports a failed request in a toast. */
export function useRequestRunner() {
  const { t } = useTranslation();
  const userId = useCurrentUserId();

  return async function runRequest(sendRequest) {
    try {
      await sendRequest();
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      // Retry would send the request with the next account's token.
      if (!isSignedInAs(userId)) {
        return;
      }
      const retryAction = { label: t('common.retry'), onPress: () => runRequest(sendRequest) };
      showToast(getErrorMessage(error), error.isRetryable ? retryAction : undefined);
    }
  };
}

/** Wraps a button's request. `runAction` ignores calls while one is in flight. */
export function useAction(sendRequest) {
  const runRequest = useRequestRunner();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await runRequest(() => sendRequest(...parameters));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
