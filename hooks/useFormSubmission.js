import { useRef, useState } from 'react';
import { getFieldErrors } from '../utils/fieldErrors';
import { useAction } from './useAction';

/**
 * Validates `form` and passes its values to `sendValues`, with useAction's `options`. A failed
 * request keeps the input, and becomes field errors or `error`, which SubmissionFeedback shows.
 */
export function useFormSubmission(form, sendValues, options) {
  const [error, setError] = useState(null);
  // useFormField maps a field's name to true on mount, and to false on unmount.
  const [fieldVisibility] = useState(() => new Map());
  const lastAttemptRef = useRef({});
  const { runAction, isPending, isSuccess } = useAction(sendValues, {
    ...options,
    hasOwnProgress: true,
    onError: handleError,
  });

  function handleError(requestError) {
    const fieldErrors = getFieldErrors(requestError).filter(({ name }) =>
      fieldVisibility.get(name),
    );
    fieldErrors.forEach(({ name, message }, index) => {
      form.setError(name, { message }, { shouldFocus: index === 0 });
    });
    setError(fieldErrors.length === 0 ? requestError : null);
  }

  // Unchanged values keep identifiersReviewed, and every other override after a retryable error.
  function getRetainedOverrides(serializedValues) {
    const { overrides, serializedValues: lastSerializedValues } = lastAttemptRef.current;
    if (serializedValues !== lastSerializedValues) {
      return {};
    }
    return error?.isRetryable ? overrides : { identifiersReviewed: overrides.identifiersReviewed };
  }

  function sendValidValues(values, newOverrides) {
    const serializedValues = JSON.stringify(values);
    const overrides = newOverrides
      ? { ...lastAttemptRef.current.overrides, ...newOverrides }
      : getRetainedOverrides(serializedValues);
    lastAttemptRef.current = { serializedValues, overrides };

    const visibleEntries = Object.entries(values).filter(
      ([name]) => fieldVisibility.get(name) !== false,
    );
    setError(null);
    return runAction({ ...Object.fromEntries(visibleEntries), ...overrides });
  }

  /** Submits with `overrides` merged into the previous attempt's overrides. */
  function resubmitForm(overrides) {
    return form.handleSubmit((values) => sendValidValues(values, overrides))();
  }

  return {
    form,
    fieldVisibility,
    error,
    isPending,
    isSuccess,
    submitForm: () => resubmitForm(),
    resubmitForm,
    clearError: () => setError(null),
  };
}
