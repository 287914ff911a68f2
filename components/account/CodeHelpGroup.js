import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { ContactRow } from '../about/ContactRow';
import { Group } from '../ui/Group';
import { WriteRow } from './WriteRow';

/** Belongs in a form with a OneTimeCodeField. `children` are further rows. */
export function CodeHelpGroup({ hasCode, requestCode, help, children }) {
  const { t } = useTranslation();
  const { resetField } = useFormContext();
  const codeRequest = useAction(requestCode, {
    successMessage: t('auth.codeHelp.requested'),
    failureTitle: t('auth.codeHelp.failed'),
    onSuccess: () => resetField('oneTimeCode'),
  });

  return (
    <Group title={t('auth.codeHelp.title')} footnote={help}>
      <WriteRow
        icon="paper-plane-outline"
        label={hasCode ? t('auth.codeHelp.resend') : t('auth.sendCode')}
        action={codeRequest}
      />
      {children}
      <ContactRow />
    </Group>
  );
}
