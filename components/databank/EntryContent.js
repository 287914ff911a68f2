import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { getAdviceStatus } from '../../utils/advice';
import { isOldAdvice } from '../../utils/dates';
import { buildEntrySummary } from '../../utils/summaries';
import { joinLabel } from '../../utils/text';
import { Byline } from '../content/Byline';
import { ConditionTags } from '../content/ConditionTags';
import { useAddToCpdAction } from '../cpd/useAddToCpdAction';
import { AskAgainButton } from '../notices/AskAgainButton';
import { NoticeList } from '../notices/NoticeList';
import { useAddNoticeAction } from '../notices/useAddNoticeAction';
import { AcceptedAdviceCard } from '../replies/AcceptedAdviceCard';
import { EndorsementBar } from '../replies/EndorsementBar';
import { ActionRow, NavigationRow } from '../ui/ActionRow';
import { BodyText } from '../ui/BodyText';
import { Card } from '../ui/Card';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';
import { Text } from '../ui/Text';
import { OldAdviceNotice } from './OldAdviceNotice';

function EntryActions({ entry }) {
  const { t } = useTranslation();
  const addToCpdAction = useAddToCpdAction('databank', entry);
  const copyText = useCopyText();
  const addNoticeAction = useAddNoticeAction({
    entryId: entry.id,
    adviserId: entry.adviceAuthorId,
  });
  // A copy that version 1 saved has no otherReplyCount.
  const otherRepliesText =
    'otherReplyCount' in entry && t('databank.otherReplyCount', { count: entry.otherReplyCount });

  return (
    <Group>
      <ScreenLinkRow
        routeName="QueryDetail"
        params={{ queryId: entry.queryId }}
        icon="chatbubbles-outline"
        label={t('databank.openQuery')}
        aria-label={joinLabel(t('databank.openQuery'), otherRepliesText)}
        accessory={
          <Text variant="bodySmall" color="textSecondary">
            {otherRepliesText}
          </Text>
        }
      />
      <NavigationRow {...addToCpdAction} />
      <ActionRow
        icon="copy-outline"
        label={t('databank.copySummary')}
        onPress={() => copyText(buildEntrySummary(entry), t('databank.summaryCopied'))}
      />
      {addNoticeAction && <ActionRow {...addNoticeAction} description={t('notices.addHint')} />}
    </Group>
  );
}

export function EntryContent({ entry }) {
  const { t } = useTranslation();
  const { title, queryBody, categoryId, conditionTags } = entry;
  const status = getAdviceStatus(entry);
  // "Guidance may have changed" would understate a superseded or withdrawn status.
  const hasAgeWarning = isOldAdvice(entry.acceptedAt) && ['current', 'correction'].includes(status);

  return (
    <>
      <NoticeList notices={entry.notices} />
      <AskAgainButton
        status={status}
        askerId={entry.queryAuthor?.id}
        initialValues={{ title, body: queryBody, categoryId, conditionTags }}
      />
      {hasAgeWarning && <OldAdviceNotice entry={entry} />}
      <Card>
        <Text role="heading" variant="label" color="textSecondary">
          {t('databank.queryHeading')}
        </Text>
        <BodyText text={queryBody} />
        <ConditionTags conditions={conditionTags} />
        <Byline author={entry.queryAuthor} />
      </Card>
      <AcceptedAdviceCard status={status}>
        {entry.predatesQueryEdit && (
          <Notice tone="warning" icon="time" message={t('notices.predatesQueryEdit')} />
        )}
        <BodyText text={entry.adviceBody} />
        <Byline author={entry.adviceAuthor} profession={entry.adviceAuthorProfession} />
        <EndorsementBar advice={entry} replyId={entry.replyId} authorId={entry.adviceAuthorId} />
      </AcceptedAdviceCard>
      <EntryActions entry={entry} />
    </>
  );
}
