import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useCurrentUser } from '../../store/sessionStore';
import { convertToHours, formatDuration, isThreeYearRange } from '../../utils/cpd';
import { joinLabel } from '../../utils/text';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Statistics } from '../ui/Statistics';
import { Text } from '../ui/Text';

const NMC_TOTAL_HOURS = 35;
const NMC_PARTICIPATORY_HOURS = 20;

function HoursProgress({ label, minuteCount, targetHours, color }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const hours = convertToHours(minuteCount);
  const percentage = Math.min(Math.floor((hours / targetHours) * 100), 100);
  const progressText = t('cpd.summary.progress', { hours, targetHours });

  return (
    <Column gap="xs" accessible role="group" aria-label={joinLabel(label, progressText)}>
      <Row gap="xs" isSpread isWrapping>
        <Text variant="bodySmall">{label}</Text>
        <Text variant="label">{progressText}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
      </View>
    </Column>
  );
}

export function CpdSummary({ totals, range }) {
  const { t } = useTranslation();
  const { recordCount, totalMinutes, participatoryMinutes } = totals;
  const hasTargets = useCurrentUser().regulator === 'nmc' && isThreeYearRange(range);
  const statistics = [
    { label: t('cpd.summary.recorded'), value: formatDuration(totalMinutes) },
    !hasTargets && { label: t('cpd.participatory'), value: formatDuration(participatoryMinutes) },
    { label: t('cpd.summary.records'), value: recordCount },
  ];

  return (
    <Card gap="md">
      <Statistics items={statistics.filter(Boolean)} />
      {hasTargets && (
        <>
          <HoursProgress
            label={t('cpd.summary.allHours')}
            minuteCount={totalMinutes}
            targetHours={NMC_TOTAL_HOURS}
            color="primary"
          />
          <HoursProgress
            label={t('cpd.participatory')}
            minuteCount={participatoryMinutes}
            targetHours={NMC_PARTICIPATORY_HOURS}
            color="success"
          />
          <Text variant="caption" color="textSecondary">
            {t('cpd.summary.nmcNote')}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.chip } });
