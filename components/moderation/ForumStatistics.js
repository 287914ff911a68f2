import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useReadStatus } from '../../context/ReadStatusContext';
import { formatPercentage, formatWait } from '../../utils/statistics';
import { Group } from '../ui/Group';
import { LoadFailure } from '../ui/LoadFailure';
import { Statistics } from '../ui/Statistics';

const MISSING_VALUE = '–';

/** Keeps its height while `result` loads, so that the rows below it do not move. */
export function ForumStatistics({ result }) {
  const { t } = useTranslation();
  useReadStatus(result);
  const { queryCount, answeredQueryCount, medianWaitSeconds } = result.data ?? {};
  const items = [
    {
      label: t('moderation.statistics.queries'),
      value: queryCount?.toLocaleString('en-GB') ?? MISSING_VALUE,
    },
    {
      label: t('moderation.statistics.answered'),
      value: queryCount ? formatPercentage(answeredQueryCount, queryCount) : MISSING_VALUE,
    },
    {
      label: t('moderation.statistics.medianWait'),
      value: answeredQueryCount ? formatWait(medianWaitSeconds) : MISSING_VALUE,
    },
  ];

  return (
    <Group title={t('moderation.statistics.title')}>
      {result.isLoadingError ? (
        <LoadFailure result={result} isCompact />
      ) : (
        <Statistics items={items} style={styles.statistics} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ statistics: { paddingVertical: SPACING.lg } });
