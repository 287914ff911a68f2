import { useTranslation } from 'react-i18next';
import { CenteredScreen } from '../components/layout/CenteredScreen';
import { Button } from '../components/ui/Button';
import { StatusMessage } from '../components/ui/StatusMessage';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        isCompact
      >
        <Button label={t('common.crash.restart')} onPress={resetErrorBoundary} />
      </StatusMessage>
    </CenteredScreen>
  );
}
