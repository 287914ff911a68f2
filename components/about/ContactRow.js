import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { copyText } from '../../services/clipboard';
import { NavigationRow } from '../ui/ActionRow';

/** Needs the operator's `contactEmail` in the app config. */
export function ContactRow() {
  const { t } = useTranslation();
  const { name, contactEmail } = useServices().config.operator;

  // openURL rejects on a phone without a mail app.
  function composeEmail() {
    openURL(`mailto:${contactEmail}`).catch(() =>
      copyText(contactEmail, t('about.contact.copied')),
    );
  }

  return (
    <NavigationRow
      icon="mail-outline"
      label={t('about.contact.action', { name: name ?? t('about.contact.defaultName') })}
      description={contactEmail}
      onPress={composeEmail}
    />
  );
}
