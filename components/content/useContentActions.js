import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useIsModerator } from '../../store/sessionStore';
import { DeleteSheet } from '../sheets/DeleteSheet';
import { RemovePostSheet } from './RemovePostSheet';
import { ReportSheet } from './ReportSheet';

/** Returns builders of the MenuButton actions that queries, replies, entries and hub items share. */
export function useContentActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isModerator = useIsModerator();

  return {
    buildEditAction: (label, routeName, params) => ({
      icon: 'create-outline',
      label,
      onPress: () => navigation.navigate(routeName, params),
    }),

    buildDeleteAction: (sheetProps) => ({
      icon: 'trash-outline',
      label: t(`${sheetProps.textKey}.action`),
      isDestructive: true,
      isWrite: true,
      onPress: () => openSheet(<DeleteSheet {...sheetProps} />),
    }),

    buildReportAction: (targetType, targetId) => ({
      icon: 'flag-outline',
      label: t(`content.report.titles.${targetType}`),
      isWrite: true,
      onPress: () => openSheet(<ReportSheet targetType={targetType} targetId={targetId} />),
    }),

    buildRemoveAction: (targetType, { id: targetId, version: expectedVersion }) =>
      isModerator && {
        icon: 'remove-circle-outline',
        label: t(`moderation.removal.actions.${targetType}`),
        isDestructive: true,
        isWrite: true,
        onPress: () =>
          openSheet(<RemovePostSheet target={{ targetType, targetId, expectedVersion }} />),
      },
  };
}
