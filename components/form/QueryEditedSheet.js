import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Text } from '../ui/Text';
import { QuotedText } from './QuotedText';

/** Handles a conflict on `queryVersion`: the query was edited after the reply's author read it. */
export function QueryEditedSheet({ submission }) {
  const { t } = useTranslation();
  const { latestPost: query } = submission.error;
  const context = submission.form.getValues('queryVersion') === null ? 'unknown' : undefined;

  function markQueryRead() {
    submission.form.setValue('queryVersion', query.version);
  }

  function sendReply() {
    markQueryRead();
    submission.resubmitForm({});
  }

  return (
    <ChoiceSheet
      title={t('forms.queryEdited.title', { context })}
      choices={[
        { label: t('forms.queryEdited.review'), onPress: markQueryRead },
        { label: t('forms.queryEdited.send'), isWrite: true, onPress: sendReply },
      ]}
    >
      <Text color="textSecondary">{t('forms.queryEdited.message')}</Text>
      <QuotedText post={query} />
    </ChoiceSheet>
  );
}
