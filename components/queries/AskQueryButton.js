import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function AskQueryButton({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button label={t('queries.ask')} onPress={() => navigation.navigate('NewQuery', { title })} />
  );
}
