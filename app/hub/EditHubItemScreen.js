import { HubItemForm } from '../../components/hub/HubItemForm';

export function EditHubItemScreen({ navigation, route }) {
  const { id, title, type, therapeuticArea, summary, url } = route.params.hubItem;

  return (
    <HubItemForm
      initialValues={{ id, title, type, therapeuticArea, summary, url: url ?? '' }}
      onSaved={navigation.goBack}
    />
  );
}
