import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDismissReports } from '../../api/writes/moderation';
import { useOpenSheet } from '../../context/SheetContext';
import { useAction } from '../../hooks/useAction';
import { createOutcomeFormatter } from '../../utils/decisions';
import { RemovePostSheet } from '../content/RemovePostSheet';
import { HideEntrySheet } from '../databank/HideEntrySheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';

function CardButton(props) {
  return <Button variant="secondary" isCompact isWrite style={styles.button} {...props} />;
}

function EntryButtons({ entry, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  return (
    <ButtonRow>
      <CardButton
        label={t('notices.add')}
        onPress={() => navigation.navigate('NewNotice', { entryId: entry.id, title })}
      />
      <CardButton
        label={t('databank.curation.hide')}
        isDisabled={entry.hidden}
        onPress={() => openSheet(<HideEntrySheet entryId={entry.id} />)}
      />
    </ButtonRow>
  );
}

export function ReportButtons({ reportedTarget }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  // A version 1 server omits canDismiss.
  const { targetType, targetId, title, entry, reportCount, canDismiss = true } = reportedTarget;
  const dismissal = useAction(useDismissReports(reportedTarget), {
    requestKey: `dismissReports:${targetId}`,
    successMessage: createOutcomeFormatter(
      t('moderation.reports.dismissed', { count: reportCount }),
    ),
  });

  return (
    <Column gap="sm">
      {!canDismiss && (
        <Notice tone="info" icon="shield" message={t('moderation.reports.ownPost')} />
      )}
      {entry && <EntryButtons entry={entry} title={title} />}
      <ButtonRow>
        <CardButton
          label={t('moderation.reports.dismiss')}
          isDisabled={!canDismiss}
          isBusy={dismissal.isPending}
          onPress={dismissal.runAction}
        />
        <CardButton
          label={t(`moderation.removal.actions.${targetType}`)}
          variant="primary"
          isDisabled={dismissal.isPending}
          onPress={() => openSheet(<RemovePostSheet target={reportedTarget} />)}
        />
      </ButtonRow>
    </Column>
  );
}

// minWidth aligns the columns of the two rows.
const styles = StyleSheet.create({ button: { minWidth: 120 } });
