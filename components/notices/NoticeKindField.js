import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../api/generated/constraints';
import { useFormField } from '../form/useFormField';
import { RadioRow } from '../ui/ActionRow';
import { Column } from '../ui/Flex';
import { Group } from '../ui/Group';

export function NoticeKindField() {
  const { t } = useTranslation();
  const { value, onChange, containerRef } = useFormField({ name: 'kind' });

  return (
    <Column ref={containerRef} role="radiogroup" aria-label={t('notices.form.kind')}>
      <Group>
        {ENUMS.NoticeKind.map((kind) => (
          <RadioRow
            key={kind}
            label={t(`enums.NoticeKind.${kind}`)}
            description={t(`notices.kindDescriptions.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </Group>
    </Column>
  );
}
