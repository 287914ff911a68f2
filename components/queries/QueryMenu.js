import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteQuery } from '../../api/writes/queries';
import { useCurrentUserId } from '../../store/sessionStore';
import { useBlockAction } from '../content/useBlockAction';
import { useContentActions } from '../content/useContentActions';
import { useAddToCpdAction } from '../cpd/useAddToCpdAction';
import { MenuButton } from '../sheets/MenuButton';

export function QueryMenu({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useContentActions();
  const addToCpdAction = useAddToCpdAction('query', query);
  const blockAction = useBlockAction(query);
  const deleteQuery = useDeleteQuery(query.id);
  const isAuthor = query.authorId === useCurrentUserId();
  const isEditable = isAuthor && query.state === 'open';

  return (
    <MenuButton
      title={t('queries.menu')}
      actions={[
        addToCpdAction,
        isEditable && actions.buildEditAction(t('queries.form.editTitle'), 'EditQuery', { query }),
        isEditable &&
          query.replyCount === 0 &&
          actions.buildDeleteAction({
            textKey: 'queries.deletion',
            onDelete: deleteQuery,
            onDeleted: navigation.goBack,
          }),
        !isAuthor && actions.buildReportAction('query', query.id),
        !isAuthor && blockAction,
        actions.buildRemoveAction('query', query),
      ]}
    />
  );
}
