import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { IconButton } from '../ui/IconButton';

export function ShareButton({ buildText }) {
  const { t } = useTranslation();
  const { shareService } = useServices();
  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      label={t('common.share')}
      onPress={() => shareService.shareText(buildText())}
    />
  );
}
