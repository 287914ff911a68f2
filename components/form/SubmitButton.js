import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/connectivityStore';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { SubmissionFeedback } from './SubmissionFeedback';

/** Submits a useFormSubmission, and shows its failure or why it is disabled. */
export function SubmitButton({ submission, label, variant, cancelButton }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const submitButton = (
    <Button
      label={label}
      variant={variant}
      isDisabled={!isOnline}
      isBusy={submission.isPending}
      onPress={submission.submitForm}
    />
  );

  return (
    <>
      <SubmissionFeedback submission={submission} />
      {!isOnline && (
        <Text variant="caption" color="textSecondary">
          {t('common.offline.writeReason')}
        </Text>
      )}
      {cancelButton ? (
        <ButtonRow>
          {cancelButton}
          {submitButton}
        </ButtonRow>
      ) : (
        submitButton
      )}
    </>
  );
}
