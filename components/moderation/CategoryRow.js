import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteCategory } from '../../api/writes/categories';
import { SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../context/SheetContext';
import { useContentActions } from '../content/useContentActions';
import { MenuButton } from '../sheets/MenuButton';
import { Row } from '../ui/Flex';
import { useHasLargeText } from '../ui/fontScale';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CategorySheet } from './CategorySheet';

// Below this window width at fontScale 1, a long word does not fit beside the three buttons.
const MIN_SINGLE_ROW_WIDTH = 300;

/** `onMoveUp` and `onMoveDown` are undefined at the ends of the list. */
export function CategoryRow({ category, onMoveUp, onMoveDown }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { buildDeleteAction } = useContentActions();
  const deleteCategory = useDeleteCategory(category.id);
  const isStacked = useHasLargeText(MIN_SINGLE_ROW_WIDTH);
  const { name } = category;
  const buttonProps = { size: 20, color: 'textSecondary' };

  return (
    <Row isWrapping={isStacked} style={styles.row}>
      <Text style={isStacked ? styles.stackedName : styles.name}>{name}</Text>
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

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', gap: 0, paddingVertical: SPACING.xs },
  name: { flex: 1 },
  stackedName: { width: '100%' },
});
