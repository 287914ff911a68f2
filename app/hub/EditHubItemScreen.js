import { HubItemForm } from '../../components/hub/HubItemForm';

export function EditHubItemScreen({ navigation, route }) {
  const { id, title, type, therapeuticArea, summary, url, version } = route.params.hubItem;

  return (
    <HubItemForm
      initialValues={{
        id,
        title,
        type,
        therapeuticArea,
        summary,
        url: url ?? '',
        expectedVersion: version ?? null,
      }}
      onSaved={navigation.goBack}
    />
  );
}
