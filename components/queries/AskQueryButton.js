import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function AskQueryButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('queries.ask')}
      variant={variant}
      onPress={() => navigation.navigate('NewQuery')}
    />
  );
}
