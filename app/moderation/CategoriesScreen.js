import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/categories';
import { useReorderCategories } from '../../api/writes/categories';
import { BackHeader, HeaderTextButton } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { CategoryRow } from '../../components/moderation/CategoryRow';
import { CategorySheet } from '../../components/moderation/CategorySheet';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { LoadFallback } from '../../components/ui/LoadFallback';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useOpenSheet } from '../../context/SheetContext';
import { useAction } from '../../hooks/useAction';

function CategoryList({ categories, onAdd }) {
  const { t } = useTranslation();
  const { runAction: reorderCategories } = useAction(useReorderCategories());

  function createMoveHandler(fromIndex, toIndex) {
    if (!categories[toIndex]) {
      return undefined;
    }
    const categoryIds = categories.map(({ id }) => id);
    categoryIds[fromIndex] = categories[toIndex].id;
    categoryIds[toIndex] = categories[fromIndex].id;
    return () => reorderCategories(categoryIds);
  }

  if (categories.length === 0) {
    return (
      <StatusMessage
        icon="pricetags-outline"
        title={t('moderation.categories.emptyTitle')}
        message={t('moderation.categories.emptyMessage')}
      >
        <Button label={t('moderation.categories.addFirst')} isWrite onPress={onAdd} />
      </StatusMessage>
    );
  }
  return (
    <Group footnote={t('moderation.categories.hint')}>
      {categories.map((category, index) => (
        <CategoryRow
          key={category.id}
          category={category}
          onMoveUp={createMoveHandler(index, index - 1)}
          onMoveDown={createMoveHandler(index, index + 1)}
        />
      ))}
    </Group>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const categoriesResult = useCategories();
  const handleAdd = () => openSheet(<CategorySheet />);

  const header = (
    <BackHeader title={t('moderation.categories.title')}>
      <HeaderTextButton
        label={t('common.add')}
        aria-label={t('moderation.categories.add')}
        icon="add"
        isWrite
        onPress={handleAdd}
      />
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <ScrollContent result={categoriesResult}>
        {categoriesResult.data ? (
          <CategoryList categories={categoriesResult.data} onAdd={handleAdd} />
        ) : (
          <LoadFallback result={categoriesResult} />
        )}
      </ScrollContent>
    </Screen>
  );
}
