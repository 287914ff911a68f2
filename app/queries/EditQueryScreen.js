import { useTranslation } from 'react-i18next';
import { QueryForm } from '../../components/queries/QueryForm';
import { useScreenExit } from '../../hooks/useScreenExit';

export function EditQueryScreen({ route }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { id, title, body, categoryId, conditionTags, careSetting } = route.params.query;

  return (
    <QueryForm
      initialValues={{ id, title, body, categoryId, conditionTags, careSetting }}
      onSaved={() => closeScreen(t('common.changesSaved'))}
    />
  );
}
