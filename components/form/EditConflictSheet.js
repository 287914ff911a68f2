import { useTranslation } from 'react-i18next';
import { listRecordDetails } from '../../utils/cpd';
import { joinDetails } from '../../utils/text';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Text } from '../ui/Text';
import { QuotedText } from './QuotedText';

/** Handles a conflict on `expectedVersion`: the post was edited after the draft was started. */
export function EditConflictSheet({ submission }) {
  const { t } = useTranslation();
  const { latestPost } = submission.error;
  const context = submission.form.getValues('expectedVersion') === null ? 'unknown' : undefined;

  return (
    <ChoiceSheet
      title={t('forms.editConflict.title', { context })}
      choices={[
        { label: t('forms.editConflict.returnToDraft') },
        {
          label: t('forms.editConflict.keepLatest'),
          onPress: () => submission.keepPost(latestPost),
        },
        {
          label: t('forms.editConflict.overwrite'),
          variant: 'danger',
          isWrite: true,
          onPress: () => submission.resubmitForm({ expectedVersion: latestPost.version }),
        },
      ]}
    >
      <Text color="textSecondary">{t('forms.editConflict.message')}</Text>
      {latestPost.activityDate && <Text>{joinDetails(...listRecordDetails(latestPost))}</Text>}
      <QuotedText post={latestPost} />
    </ChoiceSheet>
  );
}
