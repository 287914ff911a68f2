import { useRef, useState } from 'react';
import { RequestError } from '../api/http/RequestError';
import { getFieldErrors } from '../utils/fieldErrors';

/** Shows the error under the fields that it concerns. Returns false when the form has none of them. */
function showFieldErrors(form, error) {
  const fieldErrors = getFieldErrors(error).filter(({ name }) => name in form.getValues());
  fieldErrors.forEach(({ name, message }, index) => {
    form.setError(name, { message }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}

/**
 * Validates `form` and passes its values to `sendValues`. A failed request keeps the input, and
 * becomes field errors or `error`, which SubmissionFeedback shows.
 */
export function useFormSubmission(form, sendValues) {
  const [failure, setFailure] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isSubmittingRef = useRef(false);

  async function sendValidValues(values, overrides) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setFailure(null);
    try {
      await sendValues({ ...values, ...overrides });
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      if (!showFieldErrors(form, error)) {
        setFailure({ error, overrides });
      }
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  function submitWithOverrides(overrides) {
    return form.handleSubmit((values) => sendValidValues(values, overrides))();
  }

  return {
    error: failure?.error,
    isSubmitting,
    submitForm: () => submitWithOverrides({}),
    /** Answers the question that `error` raised, and keeps the answers to earlier ones. */
    resubmitForm: (overrides) => submitWithOverrides({ ...failure?.overrides, ...overrides }),
    clearError: () => setFailure(null),
  };
}
