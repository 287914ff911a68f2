import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDecideReports } from '../../api/writes/moderation';
import { SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../context/SheetContext';
import { useAction } from '../../hooks/useAction';
import { Byline } from '../content/Byline';
import { Badge } from '../ui/Badge';
import { BodyText } from '../ui/BodyText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconCaption } from '../ui/IconCaption';
import { Text } from '../ui/Text';
import { RemoveContentSheet } from './RemoveContentSheet';
import { ReportedTargetMenu } from './ReportedTargetMenu';
import { ReportSummary } from './ReportSummary';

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
  const openSheet = useOpenSheet();
  const { targetType, visibility, title, reports } = reportedTarget;
  const typeLabel = t(`enums.ReportTargetType.${targetType}`);
  const dismissReports = useDecideReports(reportedTarget, 'dismiss');
  const dismissal = useAction(dismissReports, {
    successMessage: t('moderation.reports.dismissed', { count: reports.length }),
  });

  return (
    <Card gap="md" role="group" aria-label={title ?? typeLabel}>
      <Row>
        <Row isFlexible isWrapping>
          <Badge label={typeLabel} />
          {visibility !== 'visible' && (
            <Badge
              tone="warning"
              icon="eye-off"
              label={t(`moderation.reports.visibility.${visibility}`)}
            />
          )}
        </Row>
        <ReportedTargetMenu reportedTarget={reportedTarget} />
      </Row>
      {Boolean(title) && <Text variant="cardTitle">{title}</Text>}
      <ReportedContent reportedTarget={reportedTarget} />
      <ReportSummary reports={reports} />
      <ButtonRow>
        <Button
          label={t('moderation.reports.dismiss')}
          variant="secondary"
          isCompact
          isWrite
          isBusy={dismissal.isPending}
          onPress={dismissal.runAction}
        />
        <Button
          label={t(`moderation.removal.actions.${targetType}`)}
          isCompact
          isWrite
          onPress={() => openSheet(<RemoveContentSheet reportedTarget={reportedTarget} />)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
});
