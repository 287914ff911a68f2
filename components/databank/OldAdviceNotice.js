import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useCurrentUserId } from '../../store/sessionStore';
import { ReportSheet } from '../content/ReportSheet';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

export function OldAdviceNotice({ entry }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  // A member cannot report their own reply, so its author reports the query.
  const isAdviser = entry.adviceAuthorId === useCurrentUserId();
  const target = isAdviser
    ? { targetType: 'query', targetId: entry.queryId }
    : { targetType: 'reply', targetId: entry.replyId };

  return (
    <Notice
      tone="warning"
      icon="time"
      title={t('databank.oldAdvice.title')}
      message={t('databank.oldAdvice.message')}
    >
      <TextButton
        label={t('databank.oldAdvice.report')}
        icon="flag-outline"
        color="warning"
        alignSelf="flex-start"
        isWrite
        onPress={() => openSheet(<ReportSheet {...target} initialReason="outdated" />)}
      />
    </Notice>
  );
}
