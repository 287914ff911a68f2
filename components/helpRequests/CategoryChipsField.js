import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Field } from '../form/Field';
import { useFormField } from '../form/useFormField';
import { ToggleChip } from '../ui/Chip';
import { Row } from '../ui/Flex';

export function CategoryChipsField({ categories }) {
  const { t } = useTranslation();
  const {
    value: categoryIds,
    onChange,
    errorMessage,
    containerRef,
  } = useFormField({ name: 'categoryIds' });

  function renderChip({ id, name }) {
    const isSelected = categoryIds.includes(id);
    const otherIds = categoryIds.filter((categoryId) => categoryId !== id);
    return (
      <ToggleChip
        key={id}
        label={name}
        leadingIcon={isSelected && 'checkmark'}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, id].sort())}
      />
    );
  }

  return (
    <Field ref={containerRef} errorMessage={errorMessage}>
      <Row role="group" aria-label={t('helpRequests.title')} isWrapping style={styles.chips}>
        {categories.map(renderChip)}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: SPACING.xs } });
