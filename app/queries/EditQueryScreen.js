import { QueryForm } from '../../components/queries/QueryForm';

export function EditQueryScreen({ navigation, route }) {
  const { id, title, body, categoryId, conditionTags, careSetting } = route.params.query;

  return (
    <QueryForm
      initialValues={{ id, title, body, categoryId, conditionTags, careSetting }}
      onSaved={navigation.goBack}
    />
  );
}
