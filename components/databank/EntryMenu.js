import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/categories';
import { useCurateEntry } from '../../api/writes/databank';
import { useOpenSheet } from '../../context/SheetContext';
import { useAction } from '../../hooks/useAction';
import { useCurrentUserId, useIsModerator } from '../../store/sessionStore';
import { buildCategoryOptions } from '../../utils/labels';
import { useContentActions } from '../content/useContentActions';
import { useAddNoticeAction } from '../notices/useAddNoticeAction';
import { MenuButton } from '../sheets/MenuButton';
import { OptionSheet } from '../sheets/OptionSheet';
import { HideEntrySheet } from './HideEntrySheet';

function EntryCategorySheet({ entry }) {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  const curateEntry = useCurateEntry(entry.id);
  const { runAction: changeCategory } = useAction((categoryId) => curateEntry({ categoryId }), {
    successMessage: t('databank.curation.categoryChanged'),
  });

  return (
    <OptionSheet
      title={t('databank.curation.changeCategory')}
      options={buildCategoryOptions(categories)}
      value={entry.categoryId}
      onChange={changeCategory}
    />
  );
}

export function EntryMenu({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { buildReportAction, buildRemoveAction } = useContentActions();
  const userId = useCurrentUserId();
  const isModerator = useIsModerator();
  const addNoticeAction = useAddNoticeAction({
    entryId: entry.id,
    adviserId: entry.adviceAuthorId,
  });
  const hasCategories = useCategories().data?.length > 0;

  return (
    <MenuButton
      title={t('databank.menu')}
      actions={[
        addNoticeAction,
        entry.adviceAuthorId !== userId && buildReportAction('reply', entry.replyId),
        entry.queryAuthor?.id !== userId && buildReportAction('query', entry.queryId),
        isModerator &&
          hasCategories && {
            icon: 'pricetag-outline',
            label: t('databank.curation.changeCategory'),
            isWrite: true,
            onPress: () => openSheet(<EntryCategorySheet entry={entry} />),
          },
        isModerator && {
          icon: 'eye-off-outline',
          label: t('databank.curation.hide'),
          isWrite: true,
          onPress: () =>
            openSheet(<HideEntrySheet entryId={entry.id} onSuccess={navigation.goBack} />),
        },
        buildRemoveAction('reply', { id: entry.replyId, version: entry.replyVersion }),
      ]}
    />
  );
}
