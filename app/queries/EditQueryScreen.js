import { QueryForm } from '../../components/queries/QueryForm';

export function EditQueryScreen({ navigation, route }) {
  const { id, title, body, categoryId, conditionTags, careSetting, version } = route.params.query;

  return (
    <QueryForm
      initialValues={{
        id,
        title,
        body,
        categoryId,
        conditionTags,
        careSetting,
        expectedVersion: version ?? null,
      }}
      onSaved={navigation.goBack}
    />
  );
}
