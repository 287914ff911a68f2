import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useCopyText } from '../../hooks/useCopyText';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Text } from '../ui/Text';
import { joinPostText, QuotedText } from './QuotedText';

/**
 * Offers the text of a `draft` that can no longer be sent.
 *
 * @param {object} props
 * @param {'accepted' | 'resolved' | 'unavailable' | 'queryUnavailable' | 'recordDeleted'} props.reason
 * @param {() => void} [props.onAddNotice] Required when `reason` is `accepted`.
 */
export function UnsavedDraftSheet({ draft, reason, onAddNotice, onDeleteDraft }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const openSheet = useOpenSheet();

  async function copyDraft() {
    await copyText(joinPostText(draft), t('queries.reply.copied'));
    onDeleteDraft();
  }

  return (
    <ChoiceSheet
      title={t('forms.unsavedEdit.title', { context: reason })}
      choices={[
        reason === 'accepted' && { label: t('notices.add'), onPress: onAddNotice },
        { label: t('queries.reply.copy'), onPress: copyDraft },
        { label: t('forms.discard.confirm'), onPress: onDeleteDraft },
      ]}
      onDismiss={() => openSheet(<DiscardSheet onDiscard={onDeleteDraft} />)}
    >
      <Text color="textSecondary">{t(`forms.unsavedEdit.${reason}`)}</Text>
      <QuotedText post={draft} />
    </ChoiceSheet>
  );
}
