import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { ReportSheet } from '../content/ReportSheet';
import { useAddNoticeAction } from '../notices/useAddNoticeAction';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

export function OldAdviceNotice({ entry }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const addNoticeAction = useAddNoticeAction({
    entryId: entry.id,
    adviserId: entry.adviceAuthorId,
  });
  const reportAction = {
    label: t('databank.oldAdvice.report'),
    icon: 'flag-outline',
    isWrite: true,
    onPress: () =>
      openSheet(
        <ReportSheet targetType="reply" targetId={entry.replyId} initialReason="outdated" />,
      ),
  };

  return (
    <Notice
      tone="warning"
      icon="time"
      title={t('databank.oldAdvice.title')}
      message={t('databank.oldAdvice.message')}
    >
      <TextButton color="warning" alignSelf="flex-start" {...(addNoticeAction ?? reportAction)} />
    </Notice>
  );
}
