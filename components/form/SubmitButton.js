import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/connectivityStore';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { SubmissionFeedback } from './SubmissionFeedback';

/** Submits a useFormSubmission, and shows its failure or why it is disabled. */
export function SubmitButton({ submission, label, variant }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <SubmissionFeedback submission={submission} />
      {!isOnline && (
        <Text variant="caption" color="textSecondary">
          {t('common.offline.writeReason')}
        </Text>
      )}
      <Button
        label={label}
        variant={variant}
        isDisabled={!isOnline}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
