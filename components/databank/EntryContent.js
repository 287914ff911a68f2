import { useTranslation } from 'react-i18next';
import { copyText } from '../../services/clipboard';
import { isOldAdvice } from '../../utils/dates';
import { buildEntrySummary } from '../../utils/summaries';
import { Byline } from '../content/Byline';
import { ConditionTags } from '../content/ConditionTags';
import { AcceptedAdviceCard } from '../replies/AcceptedAdviceCard';
import { EndorsementBar } from '../replies/EndorsementBar';
import { ActionRow } from '../ui/ActionRow';
import { BodyText } from '../ui/BodyText';
import { Card } from '../ui/Card';
import { Group } from '../ui/Group';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';
import { Text } from '../ui/Text';
import { OldAdviceNotice } from './OldAdviceNotice';

export function EntryContent({ entry }) {
  const { t } = useTranslation();

  return (
    <>
      {isOldAdvice(entry.acceptedAt) && <OldAdviceNotice entry={entry} />}
      <Card>
        <Text role="heading" variant="label" color="textSecondary">
          {t('databank.queryHeading')}
        </Text>
        <BodyText text={entry.queryBody} />
        <ConditionTags conditions={entry.conditionTags} />
        <Byline author={entry.queryAuthor} />
      </Card>
      <AcceptedAdviceCard>
        <BodyText text={entry.adviceBody} />
        <Byline author={entry.adviceAuthor} profession={entry.adviceAuthorProfession} />
        <EndorsementBar advice={entry} replyId={entry.replyId} authorId={entry.adviceAuthorId} />
      </AcceptedAdviceCard>
      <Group>
        <ScreenLinkRow
          routeName="QueryDetail"
          params={{ queryId: entry.queryId }}
          icon="chatbubbles-outline"
          label={t('databank.openQuery')}
        />
        <ActionRow
          icon="copy-outline"
          label={t('databank.copySummary')}
          onPress={() => copyText(buildEntrySummary(entry), t('databank.summaryCopied'))}
        />
      </Group>
    </>
  );
}
