import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { DeleteSheet } from '../sheets/DeleteSheet';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

/** Returns builders of the MenuButton actions that queries, replies, entries and hub items share. */
export function useContentActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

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

    buildBlockAction: (author) =>
      author && {
        icon: 'ban-outline',
        label: t('content.block.action', { name: author.name }),
        isWrite: true,
        onPress: () => openSheet(<BlockSheet user={author} />),
      },
  };
}
