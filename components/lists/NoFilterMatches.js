import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

export function NoFilterMatches({ title, onClear }) {
  const { t } = useTranslation();
  return (
    <StatusMessage icon="funnel-outline" title={title}>
      <Button label={t('common.clearFilters')} variant="secondary" onPress={onClear} />
    </StatusMessage>
  );
}
