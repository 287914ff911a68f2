import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteHubItem } from '../../api/writes/hub';
import { useCurrentUserId } from '../../store/sessionStore';
import { useBlockAction } from '../content/useBlockAction';
import { useContentActions } from '../content/useContentActions';
import { MenuButton } from '../sheets/MenuButton';

export function HubItemMenu({ hubItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useContentActions();
  const blockAction = useBlockAction(hubItem);
  const deleteHubItem = useDeleteHubItem(hubItem.id);
  const isAuthor = hubItem.authorId === useCurrentUserId();

  const authorActions = [
    actions.buildEditAction(t('hub.form.editTitle'), 'EditHubItem', { hubItem }),
    actions.buildDeleteAction({
      textKey: 'hub.deletion',
      onDelete: deleteHubItem,
      onDeleted: navigation.goBack,
    }),
  ];
  const readerActions = [
    actions.buildReportAction('hub', hubItem.id),
    blockAction,
    actions.buildRemoveAction('hub', hubItem),
  ];

  return <MenuButton title={t('hub.menu')} actions={isAuthor ? authorActions : readerActions} />;
}
