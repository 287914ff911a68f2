import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

export function NoHubItems({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage icon="school-outline" title={title}>
      <Button label={t('hub.shareItem')} onPress={() => navigation.navigate('NewHubItem')} />
    </StatusMessage>
  );
}
