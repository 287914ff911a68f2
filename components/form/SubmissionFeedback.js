import { useEffect, useEffectEvent } from 'react';
import { useOpenSheet } from '../../context/SheetContext';
import { ErrorNotice } from '../ui/ErrorNotice';
import { AlreadyPostedSheet } from './AlreadyPostedSheet';
import { EditConflictSheet } from './EditConflictSheet';
import { IdentifierReviewSheet } from './IdentifierReviewSheet';
import { QueryEditedSheet } from './QueryEditedSheet';

const SHEET_BY_ERROR_CODE = {
  possible_patient_identifier: IdentifierReviewSheet,
  id_conflict: AlreadyPostedSheet,
};

const SHEET_BY_VERSION_NAME = {
  expectedVersion: EditConflictSheet,
  queryVersion: QueryEditedSheet,
};

/** Shows a submission's error: in a sheet when the user has a choice to make, otherwise inline. */
export function SubmissionFeedback({ submission }) {
  const openSheet = useOpenSheet();
  const { error, submitForm } = submission;
  const ErrorSheet = error?.latestPost
    ? SHEET_BY_VERSION_NAME[error.versionName]
    : SHEET_BY_ERROR_CODE[error?.code];

  const openErrorSheet = useEffectEvent(() => {
    if (ErrorSheet) {
      openSheet(<ErrorSheet submission={submission} />);
    }
  });

  useEffect(() => openErrorSheet(), [error]);

  return error && !ErrorSheet ? <ErrorNotice error={error} onRetry={submitForm} /> : null;
}
