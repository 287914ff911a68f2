import { createContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { LockContext } from '../../context/LockContext';

export const FieldVisibilityContext = createContext(null);

/** Connects the fields in `children` to a useFormSubmission, and locks them during its request. */
export function Form({ submission, children }) {
  return (
    <FormProvider {...submission.form}>
      <FieldVisibilityContext value={submission.fieldVisibility}>
        <LockContext value={submission.isPending}>{children}</LockContext>
      </FieldVisibilityContext>
    </FormProvider>
  );
}
