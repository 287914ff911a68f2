import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { getRegulatorName } from '../../utils/labels';
import { TextButton } from '../ui/TextButton';

/** Copies `registrationNumber` to the clipboard, and opens `registerUrl` if it is set. */
export function RegisterButton({ user }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const navigation = useNavigation();
  const { registerUrl, registrationNumber } = user;

  function handlePress() {
    copyText(registrationNumber, t('moderation.applicants.numberCopied'));
    if (registerUrl) {
      navigation.navigate('Browser', { url: registerUrl });
    }
  }

  return (
    <TextButton
      label={
        registerUrl
          ? t('moderation.applicants.checkRegister', { regulator: getRegulatorName(user) })
          : t('moderation.applicants.copyNumber')
      }
      icon={registerUrl ? 'open-outline' : 'copy-outline'}
      alignSelf="flex-start"
      onPress={handlePress}
    />
  );
}
