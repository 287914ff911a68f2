import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteCategory } from '../../api/writes/categories';
import { SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../context/SheetContext';
import { useContentActions } from '../content/useContentActions';
import { MenuButton } from '../sheets/MenuButton';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CategorySheet } from './CategorySheet';

/** `onMoveUp` and `onMoveDown` are undefined at the ends of the list. */
export function CategoryRow({ category, onMoveUp, onMoveDown }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { buildDeleteAction } = useContentActions();
  const deleteCategory = useDeleteCategory(category.id);
  const { name } = category;
  const buttonProps = { size: 20, color: 'textSecondary' };

  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <Text>{name}</Text>
      </Column>
      <IconButton
        {...buttonProps}
        icon="arrow-up"
        label={t('moderation.categories.moveUp', { name })}
        isWrite
        isDisabled={!onMoveUp}
        onPress={onMoveUp}
      />
      <IconButton
        {...buttonProps}
        icon="arrow-down"
        label={t('moderation.categories.moveDown', { name })}
        isWrite
        isDisabled={!onMoveDown}
        onPress={onMoveDown}
      />
      <MenuButton
        {...buttonProps}
        title={name}
        label={t('moderation.categories.menu', { name })}
        isAtCardEdge
        actions={[
          {
            icon: 'create-outline',
            label: t('moderation.categories.rename'),
            isWrite: true,
            onPress: () => openSheet(<CategorySheet category={category} />),
          },
          buildDeleteAction({
            textKey: 'moderation.categories.deletion',
            onDelete: deleteCategory,
          }),
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, paddingVertical: SPACING.xs } });
