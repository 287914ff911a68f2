import { HubItemForm } from '../../components/hub/HubItemForm';

const INITIAL_VALUES = { title: '', type: null, therapeuticArea: null, summary: '', url: '' };

export function NewHubItemScreen({ navigation }) {
  return (
    <HubItemForm
      initialValues={INITIAL_VALUES}
      onSaved={({ id }) => navigation.replace('HubItemDetail', { hubItemId: id })}
    />
  );
}
