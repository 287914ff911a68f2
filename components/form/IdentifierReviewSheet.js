import { useTranslation } from 'react-i18next';
import { describeIdentifier } from '../../utils/errorMessages';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function IdentifierReviewSheet({ submission }) {
  const { t } = useTranslation();

  return (
    <ChoiceSheet
      icon="eye"
      tone="warning"
      title={t('forms.identifiers.title')}
      choices={[
        { label: t('common.edit') },
        {
          label: t('forms.identifiers.override'),
          isWrite: true,
          onPress: () => submission.resubmitForm({ identifiersReviewed: true }),
        },
      ]}
    >
      {submission.error.fields.map((field) => (
        <Notice
          key={`${field.name}:${field.identifierKind}:${field.matchedText}`}
          tone="warning"
          icon="alert-circle"
          message={describeIdentifier(field)}
        />
      ))}
      <Text color="textSecondary">{t('forms.identifiers.message')}</Text>
    </ChoiceSheet>
  );
}
