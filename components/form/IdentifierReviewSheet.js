import { useTranslation } from 'react-i18next';
import { useCloseSheet } from '../../context/SheetContext';
import { describeIdentifier } from '../../utils/errorMessages';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function IdentifierReviewSheet({ error, onResubmit }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function handleOverride() {
    closeSheet();
    onResubmit({ identifiersReviewed: true });
  }

  const buttons = (
    <>
      <Button label={t('common.edit')} onPress={closeSheet} />
      <Button
        label={t('forms.identifiers.override')}
        variant="secondary"
        isWrite
        onPress={handleOverride}
      />
    </>
  );

  return (
    <Sheet icon="eye" tone="warning" title={t('forms.identifiers.title')} footer={buttons}>
      {error.fields.map((field) => (
        <Notice
          key={`${field.name}:${field.identifierKind}`}
          tone="warning"
          icon="alert-circle"
          message={describeIdentifier(field)}
        />
      ))}
      <Text color="textSecondary">{t('forms.identifiers.message')}</Text>
    </Sheet>
  );
}
