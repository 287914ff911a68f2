import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../api/generated/constraints';
import { useOpenSheet } from '../../context/SheetContext';
import { Field } from '../form/Field';
import { useFormField } from '../form/useFormField';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Flex';
import { ConditionSheet } from './ConditionSheet';

export function ConditionsField() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { value: conditions, onChange, containerRef } = useFormField({ name: 'conditionTags' });
  const { maxItems } = LIMITS.ConditionCodes;
  const canAdd = conditions.length < maxItems;

  function openConditionSheet() {
    openSheet(
      <ConditionSheet
        selectedCodes={conditions.map(({ code }) => code)}
        onSelect={(condition) => onChange([...conditions, condition])}
      />,
    );
  }

  return (
    <Field
      ref={containerRef}
      label={t('queries.conditions.label')}
      hint={canAdd ? t('forms.optional') : t('queries.conditions.limit', { count: maxItems })}
    >
      <Row isWrapping style={styles.chips}>
        {conditions.map((condition) => (
          <Chip
            key={condition.code}
            label={condition.title}
            aria-label={t('queries.conditions.remove', { title: condition.title })}
            trailingIcon="close"
            onPress={() => onChange(conditions.filter(({ code }) => code !== condition.code))}
          />
        ))}
        {canAdd && (
          <Chip
            label={t('common.add')}
            aria-label={t('queries.conditions.add')}
            leadingIcon="add"
            onPress={openConditionSheet}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
