import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCpdLog, useCpdSuggestions } from '../../api/cpd';
import { CpdSummary } from '../../components/cpd/CpdSummary';
import { RecordRow, SuggestionRow } from '../../components/cpd/LogRows';
import { RangeChip } from '../../components/cpd/RangeChip';
import { useCpdExport } from '../../components/cpd/useCpdExport';
import { BackHeader, HeaderTextButton } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/lists/GroupedList';
import { AddButton } from '../../components/ui/AddButton';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Flex';
import { Group } from '../../components/ui/Group';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { formatCalendarDate } from '../../utils/calendarDates';

function renderRecord(record) {
  return <RecordRow record={record} />;
}

function getMonthTitle({ activityDate }) {
  return formatCalendarDate(activityDate, 'MMMM yyyy');
}

function ExportButton({ range }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction(useCpdExport(), {
    failureTitle: t('forms.outcome.exportFailed'),
  });
  return (
    <HeaderTextButton
      label={isPending ? t('cpd.export.pending') : t('cpd.export.action')}
      aria-busy={isPending}
      isWrite
      onPress={() => runAction(range)}
    />
  );
}

export function CpdLogScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const logResult = useCpdLog();
  const suggestionsResult = useCpdSuggestions();
  const { totals, range } = logResult;
  const hasRecords = totals?.recordCount > 0;
  const openNewRecord = () => navigation.navigate('NewCpdRecord');

  const header = (
    <BackHeader title={t('cpd.title')}>{hasRecords && <ExportButton range={range} />}</BackHeader>
  );
  const listHeader = (
    <Column gap="sm" style={styles.listHeader}>
      <RangeChip range={range} />
      {hasRecords && <CpdSummary totals={totals} range={range} />}
      <Group title={t('cpd.suggestions.title')}>
        {suggestionsResult.items?.map((suggestion) => (
          <SuggestionRow key={suggestion.targetId} suggestion={suggestion} />
        ))}
      </Group>
    </Column>
  );
  const emptyState = (
    <StatusMessage
      icon="ribbon-outline"
      title={t('cpd.empty.title')}
      message={t('cpd.empty.message')}
      isCompact
    >
      <Button label={t('cpd.empty.action')} onPress={openNewRecord} />
    </StatusMessage>
  );

  return (
    <Screen header={header}>
      <View style={[styles.content, { marginBottom: insets.bottom }]}>
        <GroupedList
          result={logResult}
          header={listHeader}
          renderRow={renderRecord}
          getGroupTitle={getMonthTitle}
          emptyState={emptyState}
          hasAddButton
          onReload={() => Promise.all([logResult.refetch(), suggestionsResult.refetch()])}
        />
        <AddButton label={t('cpd.add')} onPress={openNewRecord} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  listHeader: { paddingBottom: SPACING.sm },
});
