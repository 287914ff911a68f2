import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/generated/constraints';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      color="textSecondary"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.SearchText.maxLength}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} color="textSecondary" />}
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}
