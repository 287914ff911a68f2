import { useTranslation } from 'react-i18next';
import { HubItemForm } from '../../components/hub/HubItemForm';
import { useScreenExit } from '../../hooks/useScreenExit';

export function EditHubItemScreen({ route }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { id, title, type, therapeuticArea, summary, url } = route.params.hubItem;

  return (
    <HubItemForm
      initialValues={{ id, title, type, therapeuticArea, summary, url: url ?? '' }}
      onSaved={() => closeScreen(t('common.changesSaved'))}
    />
  );
}
