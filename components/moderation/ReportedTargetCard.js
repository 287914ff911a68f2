import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTextChangeGuard } from '../../hooks/useTextChangeGuard';
import { Byline } from '../content/Byline';
import { NoticeList } from '../notices/NoticeList';
import { Badge } from '../ui/Badge';
import { BodyText } from '../ui/BodyText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconCaption } from '../ui/IconCaption';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ReportButtons } from './ReportButtons';
import { ReportedTargetMenu } from './ReportedTargetMenu';
import { ReportSummary } from './ReportSummary';
import { VisibilityBadge } from './VisibilityBadge';

function EntryBadge({ entry }) {
  const { t } = useTranslation();
  return entry.hidden ? (
    <Badge icon="eye-off" label={t('moderation.reports.entryHidden')} />
  ) : (
    <Badge
      tone={entry.status === 'current' ? 'success' : 'neutral'}
      icon="library"
      label={t('moderation.reports.inDataBank')}
    />
  );
}

function ReportedContent({ reportedTarget }) {
  const { t } = useTranslation();
  const { author, authorVerifiedName, postedAt, body, url } = reportedTarget;
  const isRenamed = author && authorVerifiedName && authorVerifiedName !== author.name;

  return (
    <Card background="background" style={styles.content}>
      <Byline author={author} createdAt={postedAt} />
      {isRenamed && (
        <IconCaption icon="id-card-outline">
          {t('moderation.verifiedAsName', { name: authorVerifiedName })}
        </IconCaption>
      )}
      {Boolean(body) && <BodyText variant="bodySmall" text={body} />}
      {url && <BodyText variant="bodySmall" text={url} />}
    </Card>
  );
}

export function ReportedTargetCard({ reportedTarget }) {
  const { t } = useTranslation();
  const { targetType, visibility, title, reports, isUrgent, entry } = reportedTarget;
  const typeLabel = t(`enums.ReportTargetType.${targetType}`);
  const hasChanged = useTextChangeGuard(reportedTarget.caseDigest);

  return (
    <Card gap="md" role="group" aria-label={title || typeLabel}>
      <Row isTopAligned>
        <Row isFlexible isWrapping>
          {isUrgent && (
            <Badge tone="danger" icon="alert-circle" label={t('moderation.reports.urgent')} />
          )}
          {entry ? <EntryBadge entry={entry} /> : <Badge label={typeLabel} />}
          <VisibilityBadge visibility={visibility} />
        </Row>
        <ReportedTargetMenu reportedTarget={reportedTarget} />
      </Row>
      {Boolean(title) && <Text variant="cardTitle">{title}</Text>}
      <NoticeList notices={reportedTarget.notices} />
      <ReportedContent reportedTarget={reportedTarget} />
      <ReportSummary reports={reports} />
      {hasChanged && (
        <Notice tone="warning" icon="create" message={t('moderation.reports.changed')} />
      )}
      <ReportButtons reportedTarget={reportedTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
});
