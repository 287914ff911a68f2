import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function ReasonRow({ reason, reports }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row>
        <Icon name="flag-outline" size={16} color="textSecondary" />
        <Column isFlexible>
          <Text variant="bodySmall">{t(`enums.ReportReason.${reason}`)}</Text>
        </Column>
        <Text variant="bodySmall">{reports.length}</Text>
      </Row>
      {reports
        .filter(({ note }) => note)
        .map(({ id, note }) => (
          <Text key={id} variant="caption" color="textSecondary" selectable style={styles.note}>
            {t('common.quote', { text: note })}
          </Text>
        ))}
    </Column>
  );
}

/** One target's open `reports`: each earlier text that was reported, then the reasons and notes. */
export function ReportSummary({ reports }) {
  const { t } = useTranslation();
  const reasons = [...new Set(reports.map(({ reason }) => reason))];
  const changedReports = reports.filter(({ isTextChanged }) => isTextChanged);
  const earlierTexts = [...new Set(changedReports.map(({ reportedText }) => reportedText))];

  return (
    <Column gap="sm">
      {earlierTexts.map((text) => (
        <Notice
          key={text}
          tone="warning"
          icon="time"
          title={t('moderation.reports.textAsReported')}
          message={text}
        />
      ))}
      <Text variant="label">{t('moderation.reports.count', { count: reports.length })}</Text>
      {reasons.map((reason) => (
        <ReasonRow
          key={reason}
          reason={reason}
          reports={reports.filter((report) => report.reason === reason)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingLeft: SPACING.xl } });
