import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCopyText } from '../../hooks/useCopyText';
import { NavigationRow } from '../ui/ActionRow';

export function ContactRow() {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { config, externalLinks } = useServices();
  const { name, contactEmail } = config.operator;

  // openUrl rejects on a phone without a mail app.
  function composeEmail() {
    externalLinks
      .openUrl(`mailto:${contactEmail}`)
      .catch(() => copyText(contactEmail, t('about.contact.copied')));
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
