import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDismissReports } from '../../api/writes/moderation';
import { useOpenSheet } from '../../context/SheetContext';
import { useAction } from '../../hooks/useAction';
import { createOutcomeFormatter } from '../../utils/decisions';
import { RemovePostSheet } from '../content/RemovePostSheet';
import { HideEntrySheet } from '../databank/HideEntrySheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

const BUTTON_PROPS = { isCompact: true, isWrite: true };

export function ReportButtons({ reportedTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { targetType, targetId, title, entry, reportCount, canDismiss } = reportedTarget;
  const dismissal = useAction(useDismissReports(reportedTarget), {
    requestKey: `dismissReports:${targetId}`,
    successMessage: createOutcomeFormatter(
      t('moderation.reports.dismissed', { count: reportCount }),
    ),
  });

  return (
    <ButtonRow>
      {entry?.isSourceVisible && (
        <Button
          {...BUTTON_PROPS}
          label={t('moderation.reports.addNotice')}
          variant="secondary"
          onPress={() => navigation.navigate('NewNotice', { entryId: entry.id, title })}
        />
      )}
      {entry?.isSourceVisible && !entry.hidden && (
        <Button
          {...BUTTON_PROPS}
          label={t('databank.curation.hide')}
          variant="secondary"
          onPress={() => openSheet(<HideEntrySheet entryId={entry.id} />)}
        />
      )}
      {canDismiss && (
        <Button
          {...BUTTON_PROPS}
          label={t('moderation.reports.dismiss')}
          variant="secondary"
          isBusy={dismissal.isPending}
          onPress={dismissal.runAction}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        label={t(`moderation.removal.actions.${targetType}`)}
        isDisabled={dismissal.isPending}
        onPress={() => openSheet(<RemovePostSheet target={reportedTarget} />)}
      />
    </ButtonRow>
  );
}
