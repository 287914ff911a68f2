import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Text } from '../ui/Text';

/** Handles `id_conflict`: an earlier attempt created the post, and the draft has changed since. */
export function AlreadyPostedSheet({ submission }) {
  const { t } = useTranslation();

  function postAsNew() {
    submission.form.setValue('id', randomUUID());
    submission.resubmitForm({ isEdit: false, expectedVersion: undefined });
  }

  return (
    <ChoiceSheet
      icon="checkmark-done"
      tone="info"
      title={t('forms.alreadyPosted.title')}
      choices={[
        { label: t('forms.alreadyPosted.postAsNew'), isWrite: true, onPress: postAsNew },
        submission.canSaveAsEdit && {
          label: t('forms.alreadyPosted.saveAsEdit'),
          isWrite: true,
          onPress: () => submission.resubmitForm({ isEdit: true, expectedVersion: 1 }),
        },
        { label: t('common.cancel') },
      ]}
    >
      <Text color="textSecondary">{t('forms.alreadyPosted.message')}</Text>
      {submission.canSaveAsEdit && (
        <Text color="textSecondary">{t('forms.alreadyPosted.editWarning')}</Text>
      )}
    </ChoiceSheet>
  );
}
