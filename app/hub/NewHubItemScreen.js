import { HubItemForm } from '../../components/hub/HubItemForm';
import { useScreenExit } from '../../hooks/useScreenExit';

const INITIAL_VALUES = { title: '', type: null, therapeuticArea: null, summary: '', url: '' };

export function NewHubItemScreen() {
  const { replaceScreen } = useScreenExit();
  return (
    <HubItemForm
      initialValues={INITIAL_VALUES}
      onSaved={({ id }) => replaceScreen('HubItemDetail', { hubItemId: id })}
    />
  );
}
