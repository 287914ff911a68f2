import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/categories';
import { useSubscribedCategoryIds } from '../../api/categorySubscriptions';
import { useSetPushEnabled } from '../../api/writes/account';
import { useReplaceCategorySubscriptions } from '../../api/writes/categorySubscriptions';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { useFormField } from '../../components/form/useFormField';
import { CategoryChipsField } from '../../components/helpRequests/CategoryChipsField';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Column } from '../../components/ui/Flex';
import { Group } from '../../components/ui/Group';
import { LoadFallback } from '../../components/ui/LoadFallback';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { Title } from '../../components/ui/Title';
import { useSavedFilters } from '../../hooks/useFilters';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePushPermission } from '../../hooks/usePush';
import { useCurrentUser } from '../../store/sessionStore';

function PushField() {
  const { t } = useTranslation();
  const { value, onChange } = useFormField({ name: 'isPushEnabled' });
  const { isDenied } = usePushPermission();
  return (
    <Group footnote={isDenied ? t('profile.push.deniedTitle') : t('helpRequests.push.footnote')}>
      <SwitchRow
        icon="notifications-outline"
        label={t('helpRequests.push.formLabel')}
        isOn={value}
        onChange={onChange}
      />
    </Group>
  );
}

function CategorySubscriptionsForm({ categories, subscribedIds, onSaved }) {
  const { t } = useTranslation();
  const { helpRequests: isPushEnabled = true } = useCurrentUser().pushEnabled;
  const { requestPermission } = usePushPermission();
  const replaceSubscriptions = useReplaceCategorySubscriptions();
  const setPushEnabled = useSetPushEnabled('helpRequests');
  const form = useForm({
    values: { categoryIds: [...subscribedIds].sort(), isPushEnabled },
    resetOptions: { keepDirtyValues: true },
  });

  async function saveValues(values) {
    // values.categoryIds can include a category that was deleted while the form was open.
    const categoryIds = categories
      .map(({ id }) => id)
      .filter((id) => values.categoryIds.includes(id));
    const [subscriptions] = await Promise.all([
      replaceSubscriptions(categoryIds),
      values.isPushEnabled !== isPushEnabled && setPushEnabled(values.isPushEnabled),
    ]);
    return subscriptions;
  }

  const submission = useFormSubmission(form, saveValues, {
    successMessage: t('helpRequests.saved'),
    onSuccess({ categoryIds }, values) {
      onSaved(categoryIds);
      if (categoryIds.length > 0 && values.isPushEnabled) {
        requestPermission();
      }
    },
  });

  return (
    <SaveFormScreen
      isModal
      title={t('helpRequests.title')}
      submission={submission}
      submitLabel={t('helpRequests.save')}
    >
      <Column gap="sm">
        <Title>{t('helpRequests.heading')}</Title>
        <Text color="textSecondary">{t('helpRequests.explanation')}</Text>
      </Column>
      <CategoryChipsField categories={categories} />
      <PushField />
    </SaveFormScreen>
  );
}

/** With the route param `enablesFilter`, saving also turns on the Queries list's "For you". */
export function CategorySubscriptionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queryFilters = useSavedFilters('queryFilters');
  const categoriesResult = useCategories();
  const subscriptionsResult = useSubscribedCategoryIds();
  const pendingResult = [categoriesResult, subscriptionsResult].find(({ data }) => !data);

  function handleSaved(categoryIds) {
    if (route.params?.enablesFilter && categoryIds.length > 0) {
      queryFilters.setFilters({ subscribedCategories: true });
    }
    navigation.goBack();
  }

  if (!pendingResult && categoriesResult.data.length > 0) {
    return (
      <CategorySubscriptionsForm
        categories={categoriesResult.data}
        subscribedIds={subscriptionsResult.data}
        onSaved={handleSaved}
      />
    );
  }
  return (
    <Screen header={<BackHeader isModal title={t('helpRequests.title')} />}>
      <ScrollContent>
        {pendingResult ? (
          <LoadFallback result={pendingResult} />
        ) : (
          <StatusMessage
            icon="pricetags-outline"
            title={t('helpRequests.empty.title')}
            message={t('helpRequests.empty.message')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
